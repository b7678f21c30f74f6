import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAuction, createOfferEvent } from '../../dev/testing/auctionFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { createPage } from '../../dev/testing/fixtures';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';
import type { BidStatus, MyOfferItem } from '../services/api/generated';

function serveOneOffer(bidStatus: BidStatus, currentPrice = 120_000) {
  const item: MyOfferItem = { ...createAuction({ currentPrice }), bidStatus, offerAmount: 110_000 };
  fakeServer.setRoute('GET /me/offers', () => createPage([item]));
}

test('shows a guest the sign-in state', async () => {
  await renderApp('my-offers', { user: null });

  expect(await screen.findByText('Sign in to see your offers')).toBeOnTheScreen();
});

test('an outbid auction shows the offer of the viewer', async () => {
  serveOneOffer('outbid');

  await renderApp('my-offers');

  expect(await screen.findByText('Your offer ₩110,000')).toBeOnTheScreen();
});

test('a filter chip requests its status', async () => {
  fakeServer.setRoute('GET /me/offers', () => createPage([]));
  await renderApp('my-offers');

  await userEvent.press(await screen.findByRole('radio', { name: 'Won' }));

  await screen.findByText('No auctions here');
  expect(fakeServer.getRequests('GET /me/offers').at(-1)?.query).toEqual({ status: 'won' });
});

test('badge.update changes a leading auction to outbid', async () => {
  serveOneOffer('leading');
  await renderApp('my-offers');
  await screen.findByText('You’re leading');
  serveOneOffer('outbid');

  await emitServerEvent({ type: 'badge.update' });

  expect(await screen.findByText('You were outbid')).toBeOnTheScreen();
});

test('an outbid auction subscribes to its work', async () => {
  serveOneOffer('outbid');

  await renderApp('my-offers');

  await waitFor(() =>
    expect(FakeWebSocket.getSentFrames('work.subscribe')).toMatchObject([{ workId: 'work-1' }]),
  );
});

test('offer.new updates the price of an outbid auction', async () => {
  serveOneOffer('outbid');
  await renderApp('my-offers');
  await screen.findByText('₩120,000');
  serveOneOffer('outbid', 140_000);

  await emitServerEvent(createOfferEvent());

  expect(await screen.findByText('₩140,000')).toBeOnTheScreen();
});

test('pressing an auction opens its offer field', async () => {
  serveOneOffer('outbid');
  fakeServer.setRoute('GET /works/work-1', () => createAuction());
  await renderApp('my-offers');

  await userEvent.press(await screen.findByText('Surf at Hyeopjae'));

  expect(await screen.findByLabelText('Your offer')).toBeOnTheScreen();
});
