import type { Page } from '@playwright/test';

import { patchResponse, UNKNOWN_ID } from './captureSteps';
import { type Capture, type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';
import type { StoredImage, WorkSummary } from '../../src/services/api/generated';

function getWorkPath(title: string): Capture['path'] {
  return async ({ findWork }: CaptureContext) => `works/${(await findWork(title)).id}`;
}

function getExtremeFields(work: WorkSummary): object {
  const panorama: Partial<StoredImage> = { ...work.cover, width: 2048, height: 320 };
  return {
    title: '해 질 무렵 협재 바닷가에서 Evening light over the long shore of Hyeopjae',
    sellerName: 'Westward Window Work',
    description: '파도가 밀려오는 저녁 바다를 그렸습니다. Painted on the shore. '.repeat(30),
    cover: panorama,
    images: [panorama],
    price: 100_000_000,
    currentPrice: 100_000_000,
  };
}

const serveExtremeList = patchResponse<{ items: WorkSummary[] }>(/\/works\?/, ({ items }) => ({
  items: items.map((work) => ({ ...work, ...getExtremeFields(work) })),
}));

async function submitSearch(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

defineCaptures([
  { name: 'home', login: 'artist', path: '', endpoint: /^\/(works|artists\/popular)$/ },
  {
    name: 'home-empty',
    path: '',
    preparePage: (page) =>
      page.route(/\/(works\?|artists\/popular)/, (route) =>
        route.fulfill({ json: { items: [], nextCursor: null } }),
      ),
  },
  { name: 'explore', login: 'buyer', path: 'explore', endpoint: /^\/works$/ },
  { name: 'explore-extreme', path: 'explore', preparePage: serveExtremeList },
  { name: 'explore-search', path: 'explore', interact: (page) => submitSearch(page, 'sea') },
  {
    name: 'explore-empty',
    path: 'explore?category=sculpture&saleType=auction',
    interact: (page) => submitSearch(page, 'lighthouse'),
  },
  {
    name: 'explore-history',
    path: 'explore',
    async interact(page, text) {
      await page.getByRole('link').first().click();
      await page.getByRole('button', { name: text.common.share }).waitFor();
      await pressButton(page, text.common.back);
      for (const query of ['달항아리', 'oil on canvas', '바다']) {
        await submitSearch(page, query);
      }
      await page.getByRole('searchbox').fill('');
      await page.getByText(text.explore.recentlyViewed).waitFor();
    },
  },
  {
    name: 'explore-filters',
    path: 'explore',
    async interact(page, text) {
      await pressButton(page, text.explore.filters);
      await page.getByRole('radio', { name: text.explore.sizes.medium }).click();
      await page.getByRole('radio', { name: text.explore.colors.blue }).click();
      await page.getByLabel(text.explore.minPrice).fill('40000');
      await page.getByLabel(text.explore.maxPrice).fill('600000');
    },
  },
  {
    name: 'explore-wall-filter',
    path: 'explore',
    async interact(page, text) {
      await pressButton(page, text.explore.filters);
      await pressButton(page, text.explore.fitMyWall);
      await page.getByLabel(text.explore.maxWidth).fill('120');
      await page.getByRole('radio', { name: text.explore.colors.white }).click();
    },
  },
  {
    name: 'explore-filtered',
    path: 'explore?category=painting',
    async interact(page, text) {
      await pressButton(page, text.explore.filters);
      await page.getByRole('radio', { name: text.explore.sizes.medium }).click();
      await page.getByRole('radio', { name: text.explore.colors.blue }).click();
      await pressButton(page, text.explore.showWorks);
    },
  },
  {
    name: 'explore-sort',
    path: 'explore',
    interact: (page, text) => page.getByRole('button', { name: text.explore.sortBy }).click(),
  },
  {
    name: 'work-detail',
    login: 'buyer',
    path: getWorkPath('Moon over Reeds'),
    endpoint: /^\/works\/[\w-]+$/,
  },
  { name: 'work-detail-auction', path: getWorkPath('West Sea Sunset') },
  { name: 'work-detail-own', login: 'artist', path: getWorkPath('Surf at Hyeopjae') },
  {
    name: 'work-detail-extreme',
    path: getWorkPath('Surf at Hyeopjae'),
    preparePage: patchResponse(/\/works\/[\w-]+$/, getExtremeFields),
  },
  {
    name: 'work-detail-related',
    path: getWorkPath('Surf at Hyeopjae'),
    async interact(page, text) {
      await page.getByText(text.workDetail.relatedWorks).waitFor();
      await page
        .getByText(text.workDetail.moreByArtist)
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'work-detail-not-cached',
    path: 'explore',
    async interact(page, text) {
      await page.context().setOffline(true);
      await page.getByRole('link').first().click();
      await page.getByText(text.states.offlineMessage).waitFor();
    },
  },
  { name: 'work-detail-not-found', path: `works/${UNKNOWN_ID}` },
  {
    name: 'image-viewer',
    path: getWorkPath('Moon over Reeds'),
    async interact(page, text) {
      await page.mouse.click(160, 150);
      await page.getByRole('button', { name: text.workDetail.nextPhoto }).waitFor();
    },
  },
]);
