import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createArtist, serveArtist } from '../../dev/testing/artistFixtures';
import { createAuction } from '../../dev/testing/auctionFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createWork } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const RANKING_ROUTE = 'GET /artists/popular';

/** Serves Ink Room on the first page and Sea Studio on the second. */
function serveRanking({ isFollowing = false } = {}) {
  fakeServer.setRoute(RANKING_ROUTE, ({ query }) =>
    query.cursor
      ? createPage([createArtist({ isFollowing })])
      : createPage([createArtist({ id: 'artist-2', displayName: 'Ink Room' })], 'page-2'),
  );
}

async function loadSecondPage() {
  serveRanking();
  serveArtist();
  await renderApp('popular-artists');
  fireEvent(await screen.findByText('Ink Room'), 'endReached');
  await screen.findByText('Sea Studio');
}

/** Serves one page of paintings and two pages of all works. */
function serveWorks(firstTitle: string) {
  fakeServer.setRoute('GET /works', ({ query }) => {
    if (query.category) {
      return createPage([createWork({ title: `${firstTitle} in Oil` })]);
    }
    return query.cursor
      ? createPage([createWork({ id: 'work-2', title: 'Moon Jar' })])
      : createPage([createWork({ title: firstTitle })], 'page-2');
  });
}

/** Serves Sunset at `currentPrice` on the first page and Moon Jar on the second. */
function serveMyOffers(currentPrice: number) {
  const offer = { ...createAuction(), bidStatus: 'outbid', offerAmount: 110_000 };
  fakeServer.setRoute('GET /me/offers', ({ query }) =>
    query.cursor
      ? createPage([{ ...offer, id: 'work-2', title: 'Moon Jar' }])
      : createPage([{ ...offer, title: 'Sunset', currentPrice }], 'page-2'),
  );
}

async function selectCategory(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

function expireCache() {
  jest.setSystemTime(Date.now() + 60_000);
}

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

test('returning to a stale list with one page refetches it', async () => {
  fakeServer.setRoute(RANKING_ROUTE, () => createPage([createArtist()]));
  await renderApp('popular-artists');
  await userEvent.press(await screen.findByText('Sea Studio'));
  serveRanking();
  expireCache();

  await pressButton('Back');

  expect(await screen.findByText('Ink Room')).toBeOnTheScreen();
});

test('returning to a stale list with two pages sends no request', async () => {
  await loadSecondPage();
  await userEvent.press(screen.getByText('Sea Studio'));
  const requestCount = fakeServer.getRequests(RANKING_ROUTE).length;
  expireCache();

  await pressButton('Back');

  await screen.findByText('Ink Room');
  expect(fakeServer.getRequests(RANKING_ROUTE)).toHaveLength(requestCount);
});

test('returning to a list with two pages and a staleTime of 0 refetches it', async () => {
  serveMyOffers(130_000);
  fakeServer.setRoute('GET /works/work-2', () => createAuction({ id: 'work-2' }));
  await renderApp('my-offers');
  fireEvent(await screen.findByText('Sunset'), 'endReached');
  await userEvent.press(await screen.findByText('Moon Jar'));
  serveMyOffers(900_000);

  await pressButton('Back');

  expect(await screen.findByText('₩900,000')).toBeOnTheScreen();
});

test('the second page of another query key does not prevent a refetch', async () => {
  serveWorks('Sunset');
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  await renderApp('explore?category=painting');
  await screen.findByText('Sunset in Oil');
  await selectCategory('All');
  fireEvent(await screen.findByText('Sunset'), 'endReached');
  await screen.findByText('Moon Jar');
  await selectCategory('Painting');
  await userEvent.press(await screen.findByText('Sunset in Oil'));
  serveWorks('Sunrise');
  expireCache();

  await pressButton('Back');

  expect(await screen.findByText('Sunrise in Oil')).toBeOnTheScreen();
});

test('returning after a mutation shows the change on the second page', async () => {
  fakeServer.setRoute('PUT /artists/artist-1/follow', () => serveRanking({ isFollowing: true }));
  await loadSecondPage();
  await userEvent.press(screen.getByText('Sea Studio'));
  await pressButton('Follow Sea Studio');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Following Sea Studio/ })).toBeOnTheScreen();
});

test('a reopened list starts with only its first page', async () => {
  await loadSecondPage();
  await pressButton('Back');
  await waitFor(() =>
    expect(screen.queryByLabelText('Number 1', { includeHiddenElements: true })).toBeNull(),
  );
  fakeServer.suspendRoutes();

  await pressButton('See all: Popular artists');

  await screen.findByLabelText('Number 1');
  expect(screen.queryByLabelText('Number 2')).toBeNull();
});
