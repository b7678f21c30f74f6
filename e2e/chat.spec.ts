import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/pickPhotos';
import { sendMessages } from './support/sendMessages';

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function attachPhoto(page: Page) {
  await page.getByRole('button', { name: 'Attach a photo' }).click();
  await pickPhotos(page, ['dev/artworks/moon_jar.jpg']);
  await expect(page.getByRole('button', { name: /^You: Photo/ })).toBeVisible();
}

/** Newest first. */
function getBubbles(page: Page, senderName: string) {
  return page.getByRole('button', { name: new RegExp(`^${senderName}: `) });
}

test('acceptance check 8: a photo arrives with a badge, and the reply without a refresh', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Sea Studio');
  await artist.publishWork();
  const artistPage = await openApp('', artist);
  const buyerPage = await openApp(`artists/${artist.id}`, await signUp('Blue Door'));

  await buyerPage.getByRole('button', { name: 'Message', exact: true }).click();
  await attachPhoto(buyerPage);

  await artistPage.getByRole('tab', { name: 'Messages, 1 new' }).click();
  await artistPage.getByRole('link', { name: /^Blue Door · 1 unread · Photo/ }).click();
  const photo = getBubbles(artistPage, 'Blue Door').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await sendText(artistPage, 'I can paint that.');

  await expect(getBubbles(buyerPage, 'Sea Studio')).toHaveText(['I can paint that.']);
});

test('acceptance check 9: text sent offline is delivered exactly once', async ({
  signUp,
  openApp,
}) => {
  const [artist, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const page = await openApp(`chat/${artist.id}`, buyer);
  await expect(page.getByText('Say hello to Sea Studio')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Messages send when you reconnect.')).toBeVisible();
  await sendText(page, 'Is it framed?');
  await expect(page.getByText('Sending…')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Sending…')).toBeHidden();
  await expect(getBubbles(page, 'You')).toHaveText(['Is it framed?']);
  const artistPage = await openApp(`chat/${buyer.id}`, artist);
  await expect(getBubbles(artistPage, 'Blue Door')).toHaveText(['Is it framed?']);
});

test('text and a photo queued before a restart arrive in order on both devices', async ({
  signUp,
  openApp,
}) => {
  const [artist, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const artistPage = await openApp(`chat/${buyer.id}`, artist);
  const buyerPage = await openApp(`chat/${artist.id}`, buyer);
  await expect(buyerPage.getByText('Say hello to Sea Studio')).toBeVisible();
  await buyerPage.context().setOffline(true);
  await expect(buyerPage.getByText('Messages send when you reconnect.')).toBeVisible();
  await sendText(buyerPage, '1');
  await attachPhoto(buyerPage);
  await sendText(buyerPage, '3');

  await buyerPage.goto('about:blank');
  await buyerPage.context().setOffline(false);
  await buyerPage.goto(`/chat/${artist.id}`);

  await expect(getBubbles(artistPage, 'Blue Door')).toHaveText(['3', '', '1']);
  await expect(getBubbles(buyerPage, 'You')).toHaveText(['3', '', '1']);
});

test('reading a chat clears the badge of the Messages tab', async ({ signUp, openApp }) => {
  const [artist, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const page = await openApp('messages', artist);
  await sendMessages(page, buyer.http, artist.id, ['Hello', 'Is it framed?']);
  await expect(page.getByRole('tab', { name: 'Messages, 2 new' })).toBeVisible();

  await page.getByRole('link', { name: /^Blue Door/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('scrolling back through 250 messages loads the first one', async ({ signUp, openApp }) => {
  const [artist, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const texts = Array.from({ length: 250 }, (_, index) => `Message ${index + 1}`);
  const page = await openApp(`chat/${buyer.id}`, artist, {
    preparePage: (blankPage) => sendMessages(blankPage, buyer.http, artist.id, texts),
  });
  await page.getByText('Message 250').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});
