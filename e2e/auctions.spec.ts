import { test as appTest, expect } from './support/fixtures';
import { pressButton } from './support/pressButton';
import type { WorkDetail } from '../src/services/api/generated';

const AUCTION_PRICING = {
  saleType: 'auction',
  price: null,
  startPrice: 100_000,
  minIncrement: 5000,
};

const test = appTest.extend<{ auction: WorkDetail }>({
  async auction({ signUp }, provide) {
    const seller = await signUp('Sea Studio');
    await provide(await seller.publishWork({ ...AUCTION_PRICING, durationDays: 1 }));
  },
});

test('an offer of 122,000 after 120,000 is rejected with the minimum of 125,000', async ({
  auction,
  signUp,
  openApp,
}) => {
  const leader = await signUp('Quiet Flat');
  await leader.http.post(`/works/${auction.id}/offers`, { amount: 120_000 });
  const page = await openApp(`works/${auction.id}`, await signUp('Blue Door'));

  await page.getByLabel('Your offer').fill('122000');
  await pressButton(page, 'Offer');

  await expect(page.getByText('The minimum offer is ₩125,000.')).toBeVisible();
  expect((await leader.http.get(`/works/${auction.id}`)).data.highestOffer).toBe(120_000);
});

test('an offer with 2 minutes left adds 5 minutes to the countdown on both devices', async ({
  auction,
  server,
  signUp,
  openApp,
}) => {
  const bidder = await signUp('Blue Door');
  const fetchEndTime = async () =>
    Date.parse((await bidder.http.get(`/works/${auction.id}`)).data.endsAt);
  const bidderPage = await openApp(`works/${auction.id}`, bidder);
  const guestPage = await openApp(`works/${auction.id}`);
  await server.runCommand('dev.move_auction_end', auction.id, '120');
  await expect(guestPage.getByRole('timer')).toHaveText(/^00hr0[12]min/);
  const originalEndTime = await fetchEndTime();

  await pressButton(bidderPage, 'Offer');
  await pressButton(bidderPage, 'Offer ₩100,000');

  for (const page of [bidderPage, guestPage]) {
    await expect(page.getByRole('timer')).toHaveText(/^00hr0[56]min/);
    await expect(page.getByText('Extended: a late offer added 5 minutes.')).toBeVisible();
  }
  expect(await fetchEndTime()).toBe(originalEndTime + 5 * 60_000);
});

test('the close job reserves the work and gives the top bidder a requested transaction', async ({
  auction,
  server,
  signUp,
  openApp,
}) => {
  const [loser, winner] = await Promise.all([signUp('Quiet Flat'), signUp('Blue Door')]);
  await loser.http.post(`/works/${auction.id}/offers`, { amount: 100_000 });
  await winner.http.post(`/works/${auction.id}/offers`, { amount: 120_000 });
  const page = await openApp(`works/${auction.id}`, winner);
  await expect(page.getByText('You’re leading')).toBeVisible();

  await server.runCommand('dev.move_auction_end', auction.id, '0');

  await expect(page.getByText('You won', { exact: true })).toBeVisible();
  await expect(page.getByText('Reserved', { exact: true }).first()).toBeVisible();
  const { transactionId } = (await winner.http.get(`/works/${auction.id}`)).data;
  const { data: transaction } = await winner.http.get(`/transactions/${transactionId}`);
  expect(transaction).toMatchObject({ state: 'requested', amount: 120_000 });
});

test('a limit set in the sheet answers a later offer and keeps the lead', async ({
  auction,
  signUp,
  openApp,
}) => {
  const challenger = await signUp('Quiet Flat');
  const page = await openApp(`works/${auction.id}`, await signUp('Blue Door'));
  await pressButton(page, 'Offer');
  await page.getByRole('switch', { name: 'Keep offering for me' }).click();
  await page.getByLabel('Your limit').fill('150000');
  await pressButton(page, 'Offer ₩100,000');
  await expect(page.getByText('Your limit ₩150,000')).toBeVisible();

  await challenger.http.post(`/works/${auction.id}/offers`, { amount: 120_000 });

  await expect(page.getByRole('link', { name: '3 offers', exact: true })).toBeVisible();
  await expect(page.getByText('You’re leading', { exact: true })).toBeVisible();
});

test('My offers keeps five auctions in order of their end when one is outbid', async ({
  signUp,
  openApp,
}) => {
  const [seller, collector, challenger] = await Promise.all([
    signUp('Sea Studio'),
    signUp('Blue Door'),
    signUp('Quiet Flat'),
  ]);
  const workIds: string[] = [];
  for (const durationDays of [3, 1, 5, 2, 4]) {
    const title = `Study ${durationDays}`;
    const { id } = await seller.publishWork({ ...AUCTION_PRICING, durationDays, title });
    await collector.http.post(`/works/${id}/offers`, { amount: 100_000 });
    workIds.push(id);
  }
  const page = await openApp('my-offers', collector);
  await expect(page.getByText('You’re leading')).toHaveCount(5);

  await challenger.http.post(`/works/${workIds[0]}/offers`, { amount: 120_000 });

  await expect(page.getByRole('link')).toHaveText([
    /leading.*Study 1/,
    /leading.*Study 2/,
    /outbid.*Study 3/,
    /leading.*Study 4/,
    /leading.*Study 5/,
  ]);
});
