import type { Page } from '@playwright/test';

import type { ApiUser } from './support/ApiUser';
import { test as appTest, expect } from './support/fixtures';
import { pressButton } from './support/pressButton';
import type { WorkDetail } from '../src/services/api/generated';

const test = appTest.extend<{ seller: ApiUser; buyer: ApiUser; work: WorkDetail }>({
  seller: async ({ signUp }, provide) => provide(await signUp('Sea Studio')),
  buyer: async ({ signUp }, provide) => provide(await signUp('Blue Door')),
  work: async ({ seller }, provide) => provide(await seller.publishWork()),
});

/** Returns the transaction's path, which the API and the app share. */
async function requestPurchase(buyer: ApiUser, work: WorkDetail) {
  const { data } = await buyer.http.post('/transactions', { workId: work.id });
  return `transactions/${data.id}`;
}

async function markCompleted(page: Page) {
  await pressButton(page, 'Mark completed');
  await pressButton(page, 'Yes, it’s completed');
}

async function rateFourStars(page: Page, rateeName: string) {
  await pressButton(page, `Rate ${rateeName}`);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Submit rating');
  await expect(page.getByText('You rated this trade')).toBeVisible();
}

test('acceptance check 6: promising one request declines the other and notifies its buyer', async ({
  signUp,
  openApp,
  seller,
  buyer,
  work,
}) => {
  const otherBuyer = await signUp('Quiet Flat');
  await requestPurchase(buyer, work);
  await requestPurchase(otherBuyer, work);
  const sellerPage = await openApp('transactions?tab=selling', seller);
  const otherBuyerPage = await openApp('notifications', otherBuyer);

  await sellerPage.getByRole('link', { name: /Blue Door/ }).click();
  await pressButton(sellerPage, 'Promise');
  await pressButton(sellerPage, 'Promise the sale');

  await otherBuyerPage.getByText('The request for “Surf at Hyeopjae” was declined.').click();
  await expect(otherBuyerPage.getByText('The work was promised to another buyer.')).toBeVisible();
});

test('acceptance check 7: completion and two 4-star ratings sell the work and set both averages', async ({
  openApp,
  seller,
  buyer,
  work,
}) => {
  const path = await requestPurchase(buyer, work);
  await seller.http.post(`${path}/promise`);
  const buyerPage = await openApp(path, buyer);
  const sellerPage = await openApp(path, seller);

  await markCompleted(buyerPage);
  await markCompleted(sellerPage);
  await rateFourStars(buyerPage, 'Sea Studio');
  await rateFourStars(sellerPage, 'Blue Door');

  expect((await buyer.http.get(`/works/${work.id}`)).data.status).toBe('sold');
  expect((await buyer.http.get('/me')).data.ratingAvg).toBe(4);
  expect((await seller.http.get('/me')).data.ratingAvg).toBe(4);
});

test('a request sent from Work Detail shows the seller’s promise without a refresh', async ({
  openApp,
  seller,
  buyer,
  work,
}) => {
  const page = await openApp(`works/${work.id}`, buyer);
  await pressButton(page, 'Request purchase');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Waiting for Sea Studio to promise')).toBeVisible();

  const [request] = (await seller.http.get('/transactions?role=seller')).data.items;
  await seller.http.post(`/transactions/${request.id}/promise`);

  await expect(page.getByText('Sea Studio promised the sale')).toBeVisible();
});

test('offline, Transactions shows its cached list under the banner', async ({
  openApp,
  buyer,
  work,
}) => {
  await requestPurchase(buyer, work);
  const page = await openApp('transactions', buyer);
  const row = page.getByRole('link', { name: /Surf at Hyeopjae.*Requested/ });
  await expect(row).toBeVisible();
  await page.getByRole('tab', { name: 'Selling' }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Buying' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(row).toBeVisible();
});

test('offline, Request purchase is disabled with a reason', async ({ openApp, buyer, work }) => {
  const page = await openApp(`works/${work.id}`, buyer);
  const requestButton = page.getByRole('button', { name: 'Request purchase' });
  await expect(requestButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(requestButton).toBeDisabled();
  await expect(page.getByText('You’re offline. Reconnect to do this.')).toBeVisible();
});
