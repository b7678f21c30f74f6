import type { Page } from '@playwright/test';

import { UNKNOWN_ID } from './captureSteps';
import { type Capture, defineCaptures } from './defineCaptures';
import { pickPhotos } from '../../e2e/support/pickPhotos';
import { pressButton } from '../../e2e/support/pressButton';
import { getListingBackupKey } from '../../src/constants/storageKeys';

type Interaction = NonNullable<Capture['interact']>;

const NEW_LISTING = { login: 'artist', path: 'editor' } as const;
const PUBLISHED_LISTING: Pick<Capture, 'login' | 'path'> = {
  login: 'artist',
  path: async ({ findWork }) => `editor/${(await findWork('Surf at Hyeopjae')).id}`,
};

/** Lets two uploads through, fails the third and holds the fourth. */
async function disruptUploads(page: Page): Promise<void> {
  let uploadCount = 0;
  await page.route('**/media', async (route) => {
    uploadCount += 1;
    if (uploadCount <= 2) {
      await route.continue();
    } else if (uploadCount === 3) {
      await route.abort();
    }
  });
}

const openSourceSheet: Interaction = (page, text) => pressButton(page, text.photos.add);

function openStep(step: 'details' | 'price'): Interaction {
  return (page, text) => page.getByRole('tab', { name: text.listings.editor.steps[step] }).click();
}

defineCaptures([
  { name: 'editor-new', ...NEW_LISTING },
  { name: 'editor-photo-source', ...NEW_LISTING, interact: openSourceSheet },
  {
    name: 'editor-photo-permission',
    ...NEW_LISTING,
    preparePage: (page) =>
      page.addInitScript(() => localStorage.setItem('photoPermission', 'denied')),
    async interact(page, text) {
      await openSourceSheet(page, text);
      await pressButton(page, text.photos.library);
      await page.getByRole('button', { name: text.common.openSettings }).waitFor();
    },
  },
  {
    name: 'editor-uploads',
    ...NEW_LISTING,
    preparePage: disruptUploads,
    async interact(page, text) {
      const names = ['cosmos_road', 'first_plum', 'violet_hour', 'moon_jar'];
      await openSourceSheet(page, text);
      await pickPhotos(
        page,
        names.map((name) => `dev/artworks/${name}.jpg`),
        text.photos.library,
      );
      await page.getByText(text.photos.uploadFailed).waitFor();
    },
  },
  {
    name: 'editor-details-errors',
    ...NEW_LISTING,
    async interact(page, text) {
      await openStep('details')(page, text);
      await page.getByLabel(text.listings.fields.title).fill('A very long title '.repeat(4));
      await page.getByLabel(text.listings.fields.widthCm).fill('1200.5');
      await pressButton(page, text.common.continue);
    },
  },
  {
    name: 'editor-auction',
    hasOfflineState: true,
    ...NEW_LISTING,
    async interact(page, text) {
      await openStep('price')(page, text);
      await page.getByRole('radio', { name: text.saleTypes.auction }).click();
      await page.getByLabel(text.listings.fields.startPrice).fill('100000000');
      await page.getByLabel(text.listings.fields.minIncrement).fill('5000');
    },
  },
  {
    name: 'editor-discard',
    ...NEW_LISTING,
    async interact(page, text) {
      await openStep('details')(page, text);
      await page.getByLabel(text.listings.fields.title).fill('Sunset');
      await pressButton(page, text.common.close);
    },
  },
  {
    name: 'editor-restored',
    ...NEW_LISTING,
    preparePage: (page) =>
      page.addInitScript(
        (key) => localStorage.setItem(key, JSON.stringify({ title: 'Sunset', medium: 'Crayon' })),
        getListingBackupKey(undefined),
      ),
    async interact(page, text) {
      // The message covers the tab, so click() would wait until the message has closed.
      await page
        .getByRole('tab', { name: text.listings.editor.steps.details })
        .dispatchEvent('click');
      await page.getByText(text.listings.editor.inputRestored).waitFor();
    },
  },
  { name: 'editor-edit', ...PUBLISHED_LISTING, endpoint: /^\/works\/./ },
  { name: 'editor-details', ...PUBLISHED_LISTING, interact: openStep('details') },
  { name: 'editor-price', ...PUBLISHED_LISTING, interact: openStep('price') },
  { name: 'editor-not-editable', ...PUBLISHED_LISTING, login: 'buyer' },
  { name: 'editor-not-found', login: 'artist', path: `editor/${UNKNOWN_ID}` },
  { name: 'editor-guest', path: 'editor' },
]);
