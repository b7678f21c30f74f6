import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/advanceTime';
import { createAuction, createOfferEvent } from '../../dev/testing/auctionFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';
import type { OfferHistoryItem } from '../services/api/generated';

const OFFER: OfferHistoryItem = {
  id: 'offer-1',
  amount: 120_000,
  maskedBidderName: 'Q***',
  isOwnOffer: false,
  isAutomatic: false,
  createdAt: '2026-03-01T09:00:00Z',
};

function serveOffers(offers: OfferHistoryItem[]) {
  fakeServer.setRoute('GET /works/work-1', () => createAuction());
  fakeServer.setRoute('GET /works/work-1/offers', () => createPage(offers));
}

test('shows a guest the masked bidder name', async () => {
  serveOffers([OFFER]);

  await renderApp('works/work-1/offers', { user: null });

  expect(await screen.findByText('Q***')).toBeOnTheScreen();
});

test('labels the automatic offer of the viewer', async () => {
  serveOffers([{ ...OFFER, isOwnOffer: true, isAutomatic: true }]);

  await renderApp('works/work-1/offers');

  expect(await screen.findByText('You')).toBeOnTheScreen();
  expect(screen.getByText(/Automatic$/)).toBeOnTheScreen();
});

test('offer.new adds the offer to an empty history', async () => {
  serveOffers([]);
  await renderApp('works/work-1/offers');
  await screen.findByText('No offers yet');
  serveOffers([OFFER]);

  await emitServerEvent(createOfferEvent());

  expect(await screen.findByText('Q***')).toBeOnTheScreen();
});

test('offer.new during the initial fetch adds the offer', async () => {
  serveOffers([]);
  const staleResponse = new Promise((resolve) => setTimeout(resolve, 5000, createPage([])));
  fakeServer.setRoute('GET /works/work-1/offers', () => staleResponse);
  await renderApp('works/work-1/offers');
  await advanceTime(1000);
  serveOffers([OFFER]);

  await emitServerEvent(createOfferEvent());
  await advanceTime(5000);

  expect(await screen.findByText('Q***')).toBeOnTheScreen();
});

test('an unknown work shows the not-found state', async () => {
  await renderApp('works/work-2/offers');

  expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
});
