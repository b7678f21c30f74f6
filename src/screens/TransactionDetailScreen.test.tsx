import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createImage, createUserSummary } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { emitServerEvent, renderApp, setOnline } from '../../dev/testing/renderApp';
import {
  COMPLETED_FIELDS,
  createRating,
  createTransaction,
  PROMISED_FIELDS,
  SELLER_VIEW,
  serveCommission,
  serveTransaction,
} from '../../dev/testing/tradeFixtures';
import type { TransactionDetail } from '../services/api/generated';

const CANCEL_ROUTE = 'POST /transactions/transaction-1/cancel';

async function renderTransaction(overrides: Partial<TransactionDetail> = {}) {
  serveTransaction(overrides);
  await renderApp('transactions/transaction-1');
  await screen.findByText('₩50,000');
}

async function cancelWithSuggestedReason() {
  await renderTransaction(PROMISED_FIELDS);
  await pressButton('Cancel');
  await pressButton('I changed my mind');
  await pressButton('Cancel the trade');
}

test.each([
  ['promise', 'Promise', 'Promise the sale', 'Promised. Arrange payment and delivery in chat.'],
  ['decline', 'Decline', 'Decline request', 'You declined the request.'],
  ['complete', 'Mark completed', 'Yes, it’s completed', 'Marked completed.'],
] as const)('a confirmed %s reports success', async (action, label, confirmLabel, message) => {
  fakeServer.setRoute(`POST /transactions/transaction-1/${action}`, () => createTransaction());
  await renderTransaction({ ...SELLER_VIEW, allowedActions: [action] });

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('declining the winner of an auction warns that it ends without a sale', async () => {
  await renderTransaction({ ...SELLER_VIEW, origin: 'auction', allowedActions: ['decline'] });

  await pressButton('Decline');

  expect(await screen.findByText(/^The auction ends without a sale/)).toBeOnTheScreen();
});

test('cancelling without a reason shows the field error', async () => {
  await renderTransaction();
  await pressButton('Cancel request');

  await pressButton('Cancel the request');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('cancelling sends the chosen reason', async () => {
  fakeServer.setRoute(CANCEL_ROUTE, () => createTransaction());

  await cancelWithSuggestedReason();

  await screen.findByText('The trade was cancelled.');
  expect(fakeServer.getRequests(CANCEL_ROUTE)[0]?.body).toEqual({ reason: 'I changed my mind' });
});

test('a failed cancellation keeps the reason', async () => {
  fakeServer.setRoute(CANCEL_ROUTE, () => NETWORK_FAILURE);

  await cancelWithSuggestedReason();

  await screen.findByText('Check your connection and try again.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I changed my mind');
});

test('transaction.updated refetches the timeline', async () => {
  await renderTransaction();
  serveTransaction(PROMISED_FIELDS);

  await emitServerEvent({ type: 'transaction.updated', transactionId: 'transaction-1' });

  expect(await screen.findByText('Sea Studio promised the sale')).toBeOnTheScreen();
});

test.each([
  ['buyer', /records your agreement only.*before you pay/],
  ['seller', /records your agreement only.*before you hand over the work/],
] as const)('an open transaction shows the safety notice of the %s', async (role, expectedText) => {
  await renderTransaction({ ...PROMISED_FIELDS, role });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a quote above the budget is pointed out to the buyer', async () => {
  await renderTransaction({ ...PROMISED_FIELDS, origin: 'commission', commissionBudget: 40_000 });

  expect(screen.getByText(/₩10,000 above your budget of ₩40,000/)).toBeOnTheScreen();
});

test('a new timeline step is announced', async () => {
  await renderTransaction();
  serveTransaction(PROMISED_FIELDS);

  await emitServerEvent({ type: 'transaction.updated', transactionId: 'transaction-1' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Payment and delivery'),
    ),
  );
});

test('a commission’s transaction shows the first reference image', async () => {
  const cover = createImage('reference-1');
  serveCommission({ cover });

  await renderTransaction({ origin: 'commission', work: null, commissionId: 'commission-1' });

  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByProps({ recyclingKey: cover.path })).not.toEqual([]),
  );
});

test('a completed transaction shows the received rating', async () => {
  await renderTransaction({ ...COMPLETED_FIELDS, receivedRating: createRating() });

  expect(screen.getByText('Well packed')).toBeOnTheScreen();
});

test('a deleted counterparty cannot be messaged', async () => {
  const counterparty = createUserSummary({ displayName: null, isDeleted: true });
  await renderTransaction({ ...COMPLETED_FIELDS, work: null, counterparty, allowedActions: [] });

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('going offline disables the actions with a reason', async () => {
  await renderTransaction(PROMISED_FIELDS);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Mark completed' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('an unknown transaction shows the not-found state', async () => {
  await renderApp('transactions/unknown');

  expect(await screen.findByText('This transaction isn’t available')).toBeOnTheScreen();
});
