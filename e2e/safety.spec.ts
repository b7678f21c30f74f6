import { expect, test } from './support/fixtures';
import { pressButton } from './support/pressButton';
import { waitForEmailedLink } from './support/waitForEmailedLink';

test('a reported work is hidden by a moderator and then restored', async ({
  server,
  signUp,
  openApp,
}) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const moderator = await signUp('Geolda Team');
  await server.runCommand('geolda.cli', 'grant-moderator', moderator.email);
  const buyerPage = await openApp(`works/${work.id}`, await signUp('Blue Door'));

  await pressButton(buyerPage, 'Report');
  await buyerPage.getByRole('radio', { name: 'Copied work' }).click();
  await pressButton(buyerPage, 'Send report');
  await expect(buyerPage.getByText('Thank you. A moderator will look at it.')).toBeVisible();

  const moderatorPage = await openApp('my-page', moderator);
  await pressButton(moderatorPage, 'Admin Reports');
  await pressButton(moderatorPage, 'Hide');
  await pressButton(moderatorPage.getByRole('alertdialog'), 'Hide');
  await expect(moderatorPage.getByText('Nothing to review')).toBeVisible();
  await expect(buyerPage.getByText('It may have been removed or hidden.')).toBeVisible();

  await moderatorPage.getByRole('tab', { name: 'History' }).click();
  await pressButton(moderatorPage, 'Restore');
  await pressButton(moderatorPage.getByRole('alertdialog'), 'Restore');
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

  await pressButton(buyerPage, 'Account and data');
  await pressButton(buyerPage, 'Delete account');
  await pressButton(buyerPage, 'Delete my account');
  await pressButton(buyerPage, 'Delete');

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
  await pressButton(page, 'Email me the link');
  await page.goto(await waitForEmailedLink(server, '/account-deletion/confirm'));
  await pressButton(page, 'Delete my account');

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
  await pressButton(childPage, 'Email my guardian');
  await expect(childPage.getByText('You’re all set')).toBeVisible();

  await page.goto(await waitForEmailedLink(server, '/guardian-consent'));
  await pressButton(page, 'Withdraw consent');
  await expect(childPage.getByText('Your guardian said no for now')).toBeVisible();
});
