import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createAuction, getTimeAfter } from '../../../dev/testing/auctionFixtures';
import { FakeFailure, fakeServer } from '../../../dev/testing/fakeServer';
import { createWork } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/pressButton';
import { emitServerEvent, renderApp } from '../../../dev/testing/renderApp';
import { createTransaction, serveTransaction } from '../../../dev/testing/tradeFixtures';
import type { WorkDetail } from '../../services/api/generated';

function serveWork(overrides: Partial<WorkDetail> = {}) {
  fakeServer.setRoute('GET /works/work-1', () => createWork(overrides));
}

async function openPurchaseSheet() {
  serveWork();
  serveTransaction();
  fakeServer.setRoute('POST /transactions', () => createTransaction());
  const services = await renderApp('works/work-1');
  await pressButton('Request purchase');
  return services;
}

test('a confirmed request opens its transaction', async () => {
  await openPurchaseSheet();

  await pressButton('Send request');

  expect(await screen.findByText('Waiting for Sea Studio to promise')).toBeOnTheScreen();
});

test('the first request asks for push permission', async () => {
  const { device } = await openPurchaseSheet();

  await pressButton('Send request');

  await waitFor(() => expect(device.push.requestPermission).toHaveBeenCalledTimes(1));
});

test('a price edit while the sheet is open leaves expectedPrice unchanged', async () => {
  await openPurchaseSheet();
  fakeServer.setRoute('POST /transactions', () => new FakeFailure(409, 'priceChanged'));
  serveWork({ price: 90_000 });
  await emitServerEvent({ type: 'work.updated', workId: 'work-1' });
  await screen.findByText('₩90,000', { includeHiddenElements: true });

  await pressButton('Send request');

  await screen.findByText('The price has changed. Check the new price first.');
  expect(fakeServer.getRequests('POST /transactions')[0]?.body).toEqual({
    workId: 'work-1',
    expectedPrice: 50_000,
  });
});

test('a price edit is announced to a screen reader', async () => {
  serveWork();
  await renderApp('works/work-1');
  await screen.findByRole('button', { name: 'Request purchase' });
  serveWork({ price: 90_000 });

  await emitServerEvent({ type: 'work.updated', workId: 'work-1' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The price is now ₩90,000.',
    ),
  );
});

test('a request by a guest opens Sign in', async () => {
  serveWork();
  await renderApp('works/work-1', { user: null });

  await pressButton('Request purchase');

  expect(await screen.findByText('Sign in to request this work')).toBeOnTheScreen();
});

test('a declined request restores the request button', async () => {
  serveWork({ transactionId: 'transaction-1' });
  await renderApp('works/work-1');
  await screen.findByRole('button', { name: 'View your transaction' });
  serveWork();

  await emitServerEvent({ type: 'transaction.updated', transactionId: 'transaction-1' });

  expect(await screen.findByRole('button', { name: 'Request purchase' })).toBeOnTheScreen();
});

test.each([
  ['reserved', 'This work is reserved for another buyer.'],
  ['sold', 'This work has found a home.'],
  ['ended', 'This work is no longer for sale.'],
] as const)('status=%s shows "%s"', async (status, expectedText) => {
  serveWork({ status, allowedActions: ['report'] });
  await renderApp('works/work-1');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an auction past endsAt that is still active says that its result is pending', async () => {
  serveWork(createAuction({ endsAt: getTimeAfter(-1), minimumAmount: null, allowedActions: [] }));
  await renderApp('works/work-1');

  expect(await screen.findByText('Time is up. Confirming the result…')).toBeOnTheScreen();
});
