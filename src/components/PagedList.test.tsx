import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';

test('the header stays mounted when the first page arrives', async () => {
  let resolvePage;
  const pendingPage = new Promise((resolve) => (resolvePage = resolve));
  fakeServer.setRoute('GET /works', () => pendingPage);
  await renderApp('explore');
  const headerButton = await screen.findByLabelText(/^Sort by/);

  resolvePage(createPage([createWork()]));
  await screen.findByText(createWork().title);

  expect(headerButton).toBeOnTheScreen();
});
