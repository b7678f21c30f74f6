import type { Page } from '@playwright/test';

import { patchResponse } from './captureSteps';
import { type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';

const LARGE_COUNTS = { draft: 24, active: 148, sold: 326, ended: 57 };
const LONG_TITLE = 'The Last Light of a Winter Evening over Hyeopjae Beach, Jeju';

async function createWithdrawnWork({ http, findWork }: CaptureContext): Promise<string> {
  const { category, medium, region, cover } = await findWork('Surf at Hyeopjae');
  const body = {
    category,
    medium,
    region,
    title: LONG_TITLE,
    imagePaths: [cover?.path],
    price: 100_000_000,
  };
  const { id } = (await http.post('/works', body)).data;
  await http.post(`/works/${id}/publish`);
  await http.post(`/works/${id}/withdraw`);
  return id;
}

async function createDraftsPath({ http }: CaptureContext): Promise<string> {
  await http.post('/works', { title: LONG_TITLE, clientId: 'long-title-draft' });
  return 'my-listings?tab=draft';
}

async function searchTitles(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

defineCaptures([
  { name: 'my-listings', login: 'artist', path: 'my-listings', endpoint: /^\/me\/listing/ },
  {
    name: 'my-listings-search',
    login: 'artist',
    path: 'my-listings',
    interact: (page) => searchTitles(page, 'surf'),
  },
  {
    name: 'my-listings-no-matches',
    login: 'artist',
    path: 'my-listings',
    interact: (page) => searchTitles(page, 'volcano'),
  },
  { name: 'my-listings-drafts', login: 'artist', path: createDraftsPath },
  {
    name: 'my-listings-delete-draft',
    login: 'artist',
    path: createDraftsPath,
    interact: (page, text) =>
      pressButton(page, text.listings.list.deleteDraft.replace('{{title}}', LONG_TITLE)),
  },
  {
    name: 'my-listings-ended',
    login: 'artist',
    async path(context) {
      await createWithdrawnWork(context);
      return 'my-listings?tab=ended';
    },
  },
  {
    name: 'my-listings-extreme',
    login: 'artist',
    path: 'my-listings?tab=sold',
    preparePage: patchResponse(/\/me\/listing-counts/, () => LARGE_COUNTS),
  },
  { name: 'my-listings-empty', login: 'newUser', path: 'my-listings' },
  { name: 'my-listings-guest', path: 'my-listings' },
  {
    name: 'own-work-withdraw',
    login: 'artist',
    path: async ({ findWork }) => `works/${(await findWork('Surf at Hyeopjae')).id}`,
    interact: (page, text) => pressButton(page, text.listings.owner.withdraw.action),
  },
  {
    name: 'own-work-withdrawn',
    login: 'artist',
    path: async (context) => `works/${await createWithdrawnWork(context)}`,
  },
  {
    name: 'own-work-sold',
    login: 'artist',
    path: async ({ http }) =>
      `works/${(await http.get('/me/listings?group=sold')).data.items[0].id}`,
  },
]);
