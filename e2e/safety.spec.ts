import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { waitForEmailedLink } from './support/waitForEmailedLink';

async function clickButtons(scope: Page | Locator, ...names: string[]) {
  for (const name of names) {
    await scope.getByRole('button', { name, exact: true }).click();
  }
}

test('a reported work is hidden by a moderator and then restored', async ({
  server,
  signUp,
  openApp,
}) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const moderator = await signUp('Geolda Team');
  await server.runCommand('geolda.cli', 'grant-moderator', moderator.email);
  const buyerPage = await openApp(`works/${work.id}`, await signUp('Blue Door'));

  await clickButtons(buyerPage, 'Report');
  await buyerPage.getByRole('radio', { name: 'Copied work' }).click();
  await clickButtons(buyerPage, 'Send report');
  await expect(buyerPage.getByText('Thank you. A moderator will look at it.')).toBeVisible();

  const moderatorPage = await openApp('my-page', moderator);
  await clickButtons(moderatorPage, 'Admin Reports', 'Hide');
  await clickButtons(moderatorPage.getByRole('alertdialog'), 'Hide');
  await expect(moderatorPage.getByText('Nothing to review')).toBeVisible();
  await expect(buyerPage.getByText('It may have been removed or hidden.')).toBeVisible();

  await moderatorPage.getByRole('tab', { name: 'History' }).click();
  await clickButtons(moderatorPage, 'Restore');
  await clickButtons(moderatorPage.getByRole('alertdialog'), 'Restore');
  await expect(buyerPage.getByRole('button', { name: 'Request purchase' })).toBeVisible();
});

test('a buyer deletes their account, and the seller sees the trade cancelled', async ({
  signUp,
  openApp,
}) => {
  const [seller, buyer] = [await signUp('Sea Studio'), await signUp('Blue Door')];
  const work = await seller.publishWork();
  const { data: transaction } = await buyer.http.post('/transactions', { workId: work.id });
  await seller.http.post(`/transactions/${transaction.id}/promise`);
  const buyerPage = await openApp('my-page', buyer);

  await clickButtons(
    buyerPage,
    'Account and data',
    'Delete account',
    'Delete my account',
    'Delete',
  );

  await expect(buyerPage.getByText('Your account is closed.')).toBeVisible();
  await expect(buyer.http.get('/me')).rejects.toMatchObject({ status: 401 });
  const sellerPage = await openApp(`transactions/${transaction.id}`, seller);
  await expect(sellerPage.getByText('Deleted member').first()).toBeVisible();
  await expect(sellerPage.getByText('Cancelled').first()).toBeVisible();
});

test('deletion on the web page signs the app out', async ({ server, signUp, openApp, page }) => {
  const user = await signUp('Blue Door');
  const appPage = await openApp('my-page', user);

  await page.goto(`${server.url}/account-deletion`);
  await page.getByLabel('Email').fill(user.email);
  await clickButtons(page, 'Email me the link');
  await page.goto(await waitForEmailedLink(server, '/account-deletion/confirm'));
  await clickButtons(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is closed' })).toBeVisible();
  await expect(appPage.getByText('You were signed out.')).toBeVisible();
});

test('a child adds consent, and the guardian withdraws it', async ({
  server,
  signUp,
  openApp,
  page,
}) => {
  const child = await signUp('Crayon Club', { birthYear: new Date().getFullYear() - 12 });
  const childPage = await openApp('guardian-consent', child);

  await childPage.getByRole('checkbox').click();
  await childPage.getByLabel('Parent or guardian’s email').fill('guardian@example.com');
  await clickButtons(childPage, 'Email my guardian');
  await expect(childPage.getByText('You’re all set')).toBeVisible();

  await page.goto(await waitForEmailedLink(server, '/guardian-consent'));
  await clickButtons(page, 'Withdraw consent');
  await expect(childPage.getByText('Your guardian said no for now')).toBeVisible();
});
