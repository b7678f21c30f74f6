import { screen, userEvent } from '@testing-library/react-native';

import { getTimeAfter } from '../../dev/testing/auctionFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createUserSummary } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import {
  COMPLETED_FIELDS,
  createCommission,
  createTransaction,
  SELLER_VIEW,
  serveTransaction,
} from '../../dev/testing/tradeFixtures';
import type { TransactionDetail } from '../services/api/generated';

function serveList(overrides: Partial<TransactionDetail> = {}) {
  const transaction = createTransaction(overrides);
  fakeServer.setRoute('GET /transactions', ({ query }) =>
    createPage(query.role === transaction.role ? [transaction] : []),
  );
}

test('shows a guest the sign-in state', async () => {
  await renderApp('transactions', { user: null });

  expect(await screen.findByText('Sign in to see your transactions')).toBeOnTheScreen();
});

test('the Selling tab of a user with only purchases is empty', async () => {
  serveList();
  await renderApp('transactions');

  await userEvent.press(await screen.findByRole('tab', { name: 'Selling' }));

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test('a request shows its seller the time left to answer', async () => {
  const expiresAt = getTimeAfter(70.5 * 3600);
  serveList({ ...SELLER_VIEW, allowedActions: ['promise', 'decline'], expiresAt });
  await renderApp('transactions?tab=selling');

  expect(await screen.findByText('Answer within 2d 22h')).toBeOnTheScreen();
});

test('pending requests are counted on their own tabs', async () => {
  serveList();
  fakeServer.setRoute('GET /me/badges', () => ({
    unreadNotificationCount: 0,
    unreadMessageCount: 0,
    pendingRequestCount: 3,
    pendingCommissionCount: 1,
  }));
  await renderApp('transactions');

  expect(await screen.findByRole('tab', { name: 'Selling, 2 new' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Commissions, 1 new' })).toBeOnTheScreen();
});

test('a purged trade shows its amount with Deleted member', async () => {
  const counterparty = createUserSummary({ displayName: null, isDeleted: true });
  serveList({ ...COMPLETED_FIELDS, work: null, workId: null, counterparty, allowedActions: [] });
  await renderApp('transactions');

  expect(await screen.findByRole('link', { name: /Unavailable work/ })).toHaveTextContent(
    /Deleted member.*₩50,000/,
  );
});

test('pressing a row opens the transaction', async () => {
  serveList();
  serveTransaction();
  await renderApp('transactions');

  await userEvent.press(await screen.findByText('Surf at Hyeopjae'));

  expect(await screen.findByText('Purchase requested')).toBeOnTheScreen();
});

test('sent commissions share one Requests section above the others', async () => {
  fakeServer.setRoute('GET /commissions', () =>
    createPage([
      createCommission({ id: 'commission-1' }),
      createCommission({ id: 'commission-2' }),
      createCommission({ id: 'commission-3', state: 'declined' }),
    ]),
  );
  await renderApp('transactions?tab=commissions');

  const texts = await screen.findAllByText(/^(Request|In progress|Declined)/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Requests',
    'Requested',
    'Requested',
    'In progress and past',
    'Declined',
  ]);
});
