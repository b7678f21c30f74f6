import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { pressButton } from '../../dev/testing/pressButton';
import { emitServerEvent, renderApp } from '../../dev/testing/renderApp';
import { tapPushNotification } from '../../dev/testing/tapPushNotification';
import {
  createCommission,
  PROMISED_FIELDS,
  SELLER_VIEW,
  serveCommission,
  serveTransaction,
} from '../../dev/testing/tradeFixtures';
import type { CommissionDetail } from '../services/api/generated';

const ACCEPT_ROUTE = 'POST /commissions/commission-1/accept';
const ACCEPTED_FIELDS: Partial<CommissionDetail> = {
  state: 'accepted',
  quotedPrice: 320_000,
  transactionId: 'transaction-1',
  transactionState: 'promised',
  allowedActions: [],
};

async function renderCommission(overrides: Partial<CommissionDetail> = {}) {
  serveCommission(overrides);
  const services = await renderApp('commissions/commission-1');
  await screen.findByText('A moon jar');
  return services;
}

async function enterQuote(text: string) {
  await renderCommission({ ...SELLER_VIEW, allowedActions: ['accept', 'decline'] });
  await pressButton('Accept with a quote');
  fireEvent.changeText(await screen.findByLabelText('Quoted price'), text);
}

test('accepting sends the quote and opens the transaction', async () => {
  fakeServer.setRoute(ACCEPT_ROUTE, () => createCommission(ACCEPTED_FIELDS));
  serveTransaction({ ...PROMISED_FIELDS, origin: 'commission' });
  await enterQuote('320000');

  await pressButton('Accept commission');

  await screen.findByText('Commission accepted');
  expect(fakeServer.getRequests(ACCEPT_ROUTE)[0]?.body).toEqual({ quotedPrice: 320_000 });
});

test('a quote above the budget warns the artist', async () => {
  await enterQuote('320000');

  expect(await screen.findByText(/above their budget of ₩300,000/)).toBeOnTheScreen();
});

test('a quote of 999 shows the minimum price', async () => {
  await enterQuote('999');

  await pressButton('Accept commission');

  expect(await screen.findByText('Enter at least ₩1,000.')).toBeOnTheScreen();
});

test('a link to another cached commission prefills the quote with its budget', async () => {
  const { device } = await renderCommission({ allowedActions: ['accept'] });
  fakeServer.setRoute('GET /commissions/commission-2', () =>
    createCommission({
      id: 'commission-2',
      description: 'A cat',
      budget: 50_000,
      allowedActions: ['accept'],
    }),
  );
  await tapPushNotification(device, 'commissions/commission-2');
  await screen.findByText('A cat');

  await tapPushNotification(device, 'commissions/commission-1');
  await pressButton('Accept with a quote');

  expect(await screen.findByLabelText('Quoted price')).toHaveDisplayValue('300,000');
});

test.each([
  ['decline', 'Decline', 'You declined the commission.'],
  ['withdraw', 'Withdraw', 'You withdrew the commission.'],
] as const)('a confirmed %s reports success', async (action, label, expectedMessage) => {
  fakeServer.setRoute(`POST /commissions/commission-1/${action}`, () => createCommission());
  await renderCommission({ allowedActions: [action] });

  await pressButton(label);
  await pressButton(`${label} commission`);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('commission.updated shows the buyer the new transaction', async () => {
  await renderCommission();
  serveCommission(ACCEPTED_FIELDS);

  await emitServerEvent({ type: 'commission.updated', commissionId: 'commission-1' });

  expect(await screen.findByRole('button', { name: 'View your transaction' })).toBeOnTheScreen();
});

test('an unknown commission shows the not-found state', async () => {
  await renderApp('commissions/unknown');

  expect(await screen.findByText('This commission isn’t available')).toBeOnTheScreen();
});
