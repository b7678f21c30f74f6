import { screen, waitFor } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';

const WORK_ROUTE = 'GET /works/work-1';

test('work.updated during the initial fetch of the work causes a refetch', async () => {
  let resolveInitialFetch;
  fakeServer.setRoute(WORK_ROUTE, () => new Promise((resolve) => (resolveInitialFetch = resolve)));
  await renderApp('works/work-1');
  await waitFor(() => expect(resolveInitialFetch).toBeDefined());
  fakeServer.setRoute(WORK_ROUTE, () => createWork({ description: 'Now framed.' }));

  await emitServerEvent({ type: 'work.updated', workId: 'work-1' });
  resolveInitialFetch(createWork());

  expect(await screen.findByText('Now framed.')).toBeOnTheScreen();
});
