import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../../dev/testing/advanceTime';
import {
  createAuction,
  createOfferEvent,
  getTimeAfter,
  LEADING_VIEWER,
  renderAuction,
} from '../../../dev/testing/auctionFixtures';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { emitServerEvent } from '../../../dev/testing/renderApp';

test.each([
  ['fast', -600],
  ['slow', 600],
])('120 s remaining shows 2:00 on a device clock that is 10 minutes %s', async (_name, offset) => {
  fakeServer.setRoute('GET /health', () => ({ status: 'ok', serverTime: getTimeAfter(offset) }));
  const deviceEndTime = Date.now() + 125_000;
  await renderAuction({ endsAt: getTimeAfter(offset + 125) });

  await advanceTime(deviceEndTime - 119_500 - Date.now());

  expect(screen.getByRole('timer')).toHaveTextContent('00hr02min00sec');
});

test('more than a day remaining shows days instead of seconds', async () => {
  await renderAuction({ endsAt: getTimeAfter(2 * 86_400 + 6 * 3600 + 50) });

  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent('02days06hr00min'));
});

test('a running auction shows its end time', async () => {
  const nextYear = new Date().getFullYear() + 1;

  await renderAuction({ endsAt: new Date(nextYear, 0, 17, 21, 30).toISOString() });

  expect(screen.getByText('Ends 17 Jan, 9:30 pm')).toBeOnTheScreen();
});

test('a countdown tick announces nothing', async () => {
  await renderAuction();

  await advanceTime(3000);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('offer.new updates the price without a request', async () => {
  await renderAuction();
  const requestCount = fakeServer.getRequests('GET /works/work-1').length;

  await emitServerEvent(createOfferEvent());

  expect(await screen.findByText('₩140,000')).toBeOnTheScreen();
  expect(fakeServer.getRequests('GET /works/work-1')).toHaveLength(requestCount);
});

test('a response that predates offer.new does not restore the old price', async () => {
  await renderAuction();
  const staleResponse = new Promise((resolve) => setTimeout(resolve, 2000, createAuction()));
  fakeServer.setRoute('GET /works/work-1', () => staleResponse);
  await emitServerEvent({ type: 'work.updated', workId: 'work-1' });
  fakeServer.setRoute('GET /works/work-1', () => createAuction({ currentPrice: 140_000 }));

  await emitServerEvent(createOfferEvent());
  await advanceTime(3000);

  expect(screen.getByText('₩140,000')).toBeOnTheScreen();
});

test('offer.new tells a screen reader the price and the lost lead', async () => {
  await renderAuction(LEADING_VIEWER);

  await emitServerEvent(createOfferEvent());

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The highest offer is now ₩140,000. You were outbid',
    ),
  );
});

test('offer.new with a later endsAt shows the extension', async () => {
  await renderAuction({ endsAt: getTimeAfter(120) });

  await emitServerEvent(createOfferEvent({ endsAt: getTimeAfter(420) }));

  expect(await screen.findByText('Extended: a late offer added 5 minutes.')).toBeOnTheScreen();
});

test.each([
  ['won', 'You won'],
  ['lost', 'You didn’t win'],
] as const)('a closed auction with bidStatus %s shows "%s"', async (bidStatus, expectedText) => {
  await renderAuction({ status: 'reserved', bidStatus, minimumAmount: null, allowedActions: [] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
