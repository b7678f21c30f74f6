import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Serves `items` in pages whose cursor is the index of their first item. */
async function routePages(page: Page, urlPattern: RegExp, items: unknown[], pageSize: number) {
  await page.route(urlPattern, (route) => {
    const startIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const endIndex = startIndex + pageSize;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return route.fulfill({ json: { items: items.slice(startIndex, endIndex), nextCursor } });
  });
}

/** Scrolls by `deltaY` until `targetRow` is mounted, and returns the highest count of `rows`. */
async function measurePeakRowCount(rows: Locator, targetRow: Locator, deltaY: number) {
  let peakRowCount = 0;
  await rows.first().hover();
  await expect(async () => {
    await rows.page().mouse.wheel(0, deltaY);
    peakRowCount = Math.max(peakRowCount, await rows.count());
    expect(await targetRow.count()).toBe(1);
  }).toPass({ intervals: [100] });
  return peakRowCount;
}

test('scrolling through 1,000 works keeps fewer than 60 cards mounted', async ({
  openApp,
  signUp,
}) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const works = Array.from({ length: 1000 }, (_, index) => ({
    ...work,
    id: `work-${index}`,
    title: `Study ${index}`,
  }));
  const page = await openApp('explore', undefined, {
    preparePage: (blankPage) => routePages(blankPage, /\/works\?/, works, 100),
  });

  const peakRowCount = await measurePeakRowCount(
    page.getByText(/^Study \d+$/),
    page.getByText('Study 999'),
    20_000,
  );

  expect(peakRowCount).toBeLessThan(60);
});

test('scrolling 400 rows into a 5,000-message chat keeps fewer than 200 mounted', async ({
  openApp,
  signUp,
}) => {
  const [artist, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const { data: conversation } = await buyer.http.post('/conversations', {
    recipientId: artist.id,
  });
  const messages = Array.from({ length: 5000 }, (_, index) => ({
    id: `message-${index}`,
    clientId: `client-${index}`,
    conversationId: conversation.id,
    senderId: artist.id,
    text: `Message ${index}`,
    imagePath: null,
    image: null,
    sentAt: new Date(Date.now() - index * 60_000).toISOString(),
  }));
  const page = await openApp(`chat/${artist.id}`, buyer, {
    preparePage: (blankPage) =>
      routePages(blankPage, /\/conversations\/.+\/messages/, messages, messages.length),
  });

  const peakRowCount = await measurePeakRowCount(
    page.getByText(/^Message \d+$/),
    page.getByText('Message 400', { exact: true }),
    -2000,
  );

  expect(peakRowCount).toBeLessThan(200);
});
