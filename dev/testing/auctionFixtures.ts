import { screen } from '@testing-library/react-native';

import { fakeServer } from './fakeServer';
import { createWork } from './fixtures';
import { renderApp } from './renderApp';
import type { OfferNewEvent, WorkDetail } from '../../src/services/api/generated';

export const LEADING_VIEWER = { isHighestBidder: true, bidStatus: 'leading' } as const;

export function getTimeAfter(seconds: number): string {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

/** Start 100,000, increment 5,000 and another bidder's offer of 120,000, with an hour left. */
export function createAuction(overrides: Partial<WorkDetail> = {}): WorkDetail {
  return createWork({
    saleType: 'auction',
    price: null,
    startPrice: 100_000,
    minIncrement: 5000,
    durationDays: 1,
    endsAt: getTimeAfter(3600),
    highestOffer: 120_000,
    currentPrice: 120_000,
    minimumAmount: 125_000,
    bidCount: 1,
    allowedActions: ['offer', 'report'],
    ...overrides,
  });
}

/** Another bidder's offer of 140,000. */
export function createOfferEvent(overrides: Partial<OfferNewEvent> = {}): OfferNewEvent {
  return {
    type: 'offer.new',
    workId: 'work-1',
    highestOffer: 140_000,
    minimumAmount: 145_000,
    bidCount: 2,
    endsAt: getTimeAfter(3000),
    isHighestBidder: false,
    ...overrides,
  };
}

export async function renderAuction(
  overrides: Partial<WorkDetail> = {},
  options?: Parameters<typeof renderApp>[1],
): Promise<void> {
  const work = createAuction(overrides);
  fakeServer.setRoute('GET /works/work-1', () => work);
  await renderApp('works/work-1', options);
  await screen.findByRole('link', { name: /^\d+ offers?$/ });
}
