import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';

test('an item that is in two pages is listed once', async () => {
  const secondPage = createPage([createWork(), createWork({ id: 'work-2', title: 'Moon Jar' })]);
  fakeServer.setRoute('GET /me/saved-works', ({ query }) =>
    query.cursor ? secondPage : createPage([createWork()], 'page-2'),
  );
  await renderApp('saved');

  fireEvent(await screen.findByText('Surf at Hyeopjae'), 'endReached');

  await screen.findByText('Moon Jar');
  expect(screen.getAllByText('Surf at Hyeopjae')).toHaveLength(1);
});
