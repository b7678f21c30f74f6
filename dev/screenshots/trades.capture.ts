import type { Page } from '@playwright/test';

import { UNKNOWN_ID } from './captureSteps';
import { type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';
import type {
  CommissionSummary,
  PartyRole,
  TransactionState,
  TransactionSummary,
} from '../../src/services/api/generated';

const EXTREME_VALUE_BY_KEY: Record<string, unknown> = {
  title: 'Late afternoon surf at Hyeopjae, seen from the black rocks 2',
  displayName: '제주바다를그리는작은작업실과그친구들모임',
  amount: 100_000_000,
};

async function findTransaction(
  { http }: CaptureContext,
  role: PartyRole,
  state: TransactionState,
): Promise<TransactionSummary> {
  const { items } = (await http.get('/transactions', { params: { role } })).data;
  return items.find((item: TransactionSummary) => item.state === state);
}

function createTransactionPath(
  role: PartyRole,
  state: TransactionState,
  suffix = '',
): (context: CaptureContext) => Promise<string> {
  return async (context) =>
    `transactions/${(await findTransaction(context, role, state)).id}${suffix}`;
}

async function findCommission(
  { http }: CaptureContext,
  state: CommissionSummary['state'],
): Promise<CommissionSummary> {
  const { items } = (await http.get('/commissions')).data;
  return items.find((item: CommissionSummary) => item.state === state);
}

async function getSentCommissionPath(context: CaptureContext): Promise<string> {
  return `commissions/${(await findCommission(context, 'sent')).id}`;
}

async function getArtistPath({ findWork }: CaptureContext): Promise<string> {
  return `artists/${(await findWork('Surf at Hyeopjae')).sellerId}`;
}

async function getCommissionFormPath(context: CaptureContext): Promise<string> {
  return `${await getArtistPath(context)}/commission`;
}

async function serveExtremeTransactions(page: Page): Promise<void> {
  await page.route(/\/transactions/, async (route) => {
    if (route.request().isNavigationRequest()) {
      return route.fallback();
    }
    const response = await route.fetch();
    const json = JSON.parse(
      await response.text(),
      (key, value) => EXTREME_VALUE_BY_KEY[key] ?? value,
    );
    return route.fulfill({ response, json });
  });
}

const SELLING_LIST = { login: 'artist', path: 'transactions?tab=selling' } as const;
const REQUESTED_SALE = {
  login: 'artist',
  path: createTransactionPath('seller', 'requested'),
} as const;
const PROMISED_SALE = {
  login: 'artist',
  path: createTransactionPath('seller', 'promised'),
} as const;

defineCaptures([
  { name: 'transactions', ...SELLING_LIST, endpoint: /^\/transactions$/ },
  { name: 'transactions-extreme', ...SELLING_LIST, preparePage: serveExtremeTransactions },
  { name: 'transactions-empty', login: 'newUser', path: 'transactions' },
  { name: 'transactions-guest', path: 'transactions' },
  { name: 'transaction', ...PROMISED_SALE, endpoint: /^\/transactions\// },
  { name: 'transaction-extreme', ...PROMISED_SALE, preparePage: serveExtremeTransactions },
  { name: 'transaction-requested', ...REQUESTED_SALE },
  {
    name: 'transaction-completed',
    login: 'buyer',
    path: createTransactionPath('buyer', 'completed'),
  },
  {
    name: 'transaction-cancelled',
    login: 'artist',
    path: createTransactionPath('seller', 'cancelled'),
  },
  {
    name: 'transaction-commission',
    login: 'buyer',
    path: async (context) =>
      `transactions/${(await findCommission(context, 'accepted')).transactionId}`,
  },
  {
    name: 'transaction-promise-dialog',
    ...REQUESTED_SALE,
    interact: (page, text) => pressButton(page, text.transactions.actions.promise.label),
  },
  {
    name: 'transaction-decline-dialog',
    ...REQUESTED_SALE,
    interact: (page, text) => pressButton(page, text.transactions.actions.decline.label),
  },
  {
    name: 'transaction-cancel-sheet',
    hasOfflineState: true,
    ...PROMISED_SALE,
    interact: (page, text) => pressButton(page, text.common.cancel),
  },
  {
    name: 'transaction-cancel-request-sheet',
    login: 'buyer',
    path: createTransactionPath('buyer', 'requested'),
    interact: (page, text) => pressButton(page, text.transactions.cancel.requestLabel),
  },
  {
    name: 'transaction-complete-dialog',
    ...PROMISED_SALE,
    interact: (page, text) => pressButton(page, text.transactions.actions.complete.label),
  },
  {
    name: 'transaction-menu',
    ...PROMISED_SALE,
    interact: (page, text) => pressButton(page, text.common.moreOptions),
  },
  { name: 'transaction-guest', path: `transactions/${UNKNOWN_ID}` },
  { name: 'transaction-not-found', login: 'buyer', path: `transactions/${UNKNOWN_ID}` },
  {
    name: 'purchase-sheet',
    hasOfflineState: true,
    login: 'buyer',
    path: async ({ findWork }) => `works/${(await findWork('Surf at Hyeopjae')).id}`,
    interact: (page, text) => pressButton(page, text.transactions.purchase.request),
  },
  {
    name: 'purchase-requested',
    login: 'buyer',
    path: async (context) =>
      `works/${(await findTransaction(context, 'buyer', 'requested')).workId}`,
  },
  {
    name: 'purchase-sold',
    async path({ http, findWork }) {
      const { sellerId } = await findWork('Surf at Hyeopjae');
      return `works/${(await http.get(`/users/${sellerId}/reviews`)).data.items[0].work.id}`;
    },
  },
  {
    name: 'rate',
    login: 'buyer',
    path: createTransactionPath('buyer', 'completed', '/rate'),
    endpoint: /^\/transactions\//,
  },
  {
    name: 'rate-closed',
    login: 'buyer',
    path: createTransactionPath('buyer', 'promised', '/rate'),
  },
  { name: 'rate-guest', path: `transactions/${UNKNOWN_ID}/rate` },
  { name: 'rate-not-found', login: 'buyer', path: `transactions/${UNKNOWN_ID}/rate` },
  {
    name: 'reviews',
    path: getArtistPath,
    async interact(page, text) {
      await page.getByRole('tab').filter({ hasText: text.artists.profile.reviewsTab }).click();
      await page.getByText('Quiet Flat').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'commissions',
    login: 'artist',
    path: 'transactions?tab=commissions',
    endpoint: /^\/commissions$/,
  },
  { name: 'commissions-empty', login: 'newUser', path: 'transactions?tab=commissions' },
  { name: 'commission', login: 'artist', path: getSentCommissionPath, endpoint: /^\/commissions/ },
  { name: 'commission-sent', login: 'buyer', path: getSentCommissionPath },
  {
    name: 'commission-quote-sheet',
    hasOfflineState: true,
    login: 'artist',
    path: getSentCommissionPath,
    interact: (page, text) => pressButton(page, text.commissions.accept.label),
  },
  {
    name: 'commission-decline-dialog',
    login: 'artist',
    path: getSentCommissionPath,
    interact: (page, text) => pressButton(page, text.commissions.decline.label),
  },
  {
    name: 'commission-withdraw-dialog',
    login: 'buyer',
    path: getSentCommissionPath,
    interact: (page, text) => pressButton(page, text.commissions.withdraw.label),
  },
  { name: 'commission-guest', path: `commissions/${UNKNOWN_ID}` },
  { name: 'commission-not-found', login: 'buyer', path: `commissions/${UNKNOWN_ID}` },
  {
    name: 'commission-form',
    login: 'buyer',
    path: getCommissionFormPath,
    endpoint: /^\/artists\/[^/]{36}$/,
  },
  { name: 'commission-form-not-found', login: 'buyer', path: `artists/${UNKNOWN_ID}/commission` },
  { name: 'commission-form-guest', path: getCommissionFormPath },
  {
    name: 'commission-form-errors',
    login: 'buyer',
    path: getCommissionFormPath,
    async interact(page, text) {
      await pressButton(page, text.commissions.form.submit);
      await page.getByText(text.validation.required).last().scrollIntoViewIfNeeded();
    },
  },
]);
