import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import { expectLastSearch } from '../../dev/testing/workSearch';

async function renderHomeWithWorks() {
  const auction = createWork({
    id: 'auction-1',
    title: 'Moon Jar',
    saleType: 'auction',
    endsAt: new Date(Date.now() + 54.5 * 3_600_000).toISOString(),
  });
  fakeServer.setRoute('GET /works', ({ query }) =>
    createPage([query.saleType === 'auction' ? auction : createWork()]),
  );
  await renderApp('');
  await screen.findByText('Surf at Hyeopjae');
  await screen.findByText('Moon Jar');
}

test('an ending auction shows its remaining time', async () => {
  await renderHomeWithWorks();

  expect(screen.getByText('2d 6h')).toBeOnTheScreen();
});

test('without works it shows the empty state and no auction section', async () => {
  await renderApp('');

  expect(await screen.findByText('No works yet')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Auctions ending soon')).toBeNull());
});

test('header icons state their badge counts', async () => {
  fakeServer.setRoute('GET /me/badges', () => ({
    unreadNotificationCount: 2,
    unreadMessageCount: 0,
    pendingRequestCount: 1,
  }));
  await renderApp('');

  expect(await screen.findByRole('button', { name: 'Notifications, 2 new' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Transactions, 1 new' })).toBeOnTheScreen();
});

test('a category chip opens Explore with that category', async () => {
  await renderHomeWithWorks();

  await userEvent.press(screen.getByRole('button', { name: 'Craft' }));

  await expectLastSearch({ category: 'craft' });
});

test('See all on the auctions opens Explore sorted by ending time', async () => {
  await renderHomeWithWorks();

  await userEvent.press(screen.getByLabelText('See all: Auctions ending soon'));

  expect(await screen.findByLabelText('Sort by: Ending soon')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Auction')).toBeOnTheScreen();
});

test('the search bar opens Explore with a focused field', async () => {
  await renderHomeWithWorks();

  await userEvent.press(screen.getByText('Search works and artists'));

  expect(await screen.findByRole('searchbox')).toHaveProp('autoFocus', true);
});

test('Retry also reloads the auction section', async () => {
  fakeServer.setRoute('GET /works', () => new FakeFailure(500, 'internalError'));
  await renderApp('');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(screen.queryByText('Auctions ending soon')).toBeNull());
  fakeServer.setRoute('GET /works', ({ query }) =>
    createPage(query.saleType ? [createWork({ title: 'Moon Jar' })] : []),
  );

  await userEvent.press(retryButton);

  expect(await screen.findByText('Moon Jar')).toBeOnTheScreen();
});

test('pull to refresh also refetches the auction section', async () => {
  await renderHomeWithWorks();
  fakeServer.setRoute('GET /works', ({ query }) =>
    createPage(query.saleType ? [] : [createWork()]),
  );

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(() => expect(screen.queryByText('Moon Jar')).toBeNull());
});
