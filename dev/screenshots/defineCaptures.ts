/** Captures screens of the seeded app into the ignored screenshots/ directory. */
import type { Page } from '@playwright/test';
import axios from 'axios';

import { ApiServer } from '../../e2e/support/ApiServer';
import { ApiUser } from '../../e2e/support/ApiUser';
import { test as appTest, expect } from '../../e2e/support/fixtures';
import { english } from '../../src/i18n/en';
import { korean } from '../../src/i18n/ko';
import type { WorkSummary } from '../../src/services/api/generated';
import logins from '../logins.json';

export interface CaptureContext {
  /** Calls the API as the capture's login, or as a guest. */
  http: ApiUser['http'];
  findWork(title: string): Promise<WorkSummary>;
}

export interface Capture {
  name: string;
  login?: keyof typeof logins.emails;
  path: string | ((context: CaptureContext) => Promise<string>);
  /** Adds loading, error and offline captures by holding or failing the matching API requests. */
  endpoint?: RegExp;
  /** Runs before the page loads. */
  preparePage?(page: Page): Promise<unknown>;
  /** Opens a sheet or fills a form. `text` is the app's text in the capture's language. */
  interact?(page: Page, text: typeof korean | typeof english): Promise<unknown>;
}

const VARIANTS = {
  en: { text: english, options: { viewport: { width: 390, height: 844 } } },
  ko: {
    text: korean,
    options: { viewport: { width: 320, height: 568 }, locale: 'ko-KR', colorScheme: 'dark' },
  },
} as const;

const test = appTest.extend<object, { seededServer: ApiServer }>({
  seededServer: [
    async ({}, provide) => {
      const server = await ApiServer.startServer({ isSeeded: true });
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  server: ({ seededServer }, provide) => provide(seededServer),
});

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator('[role=button]:visible, [role=tab]:visible').first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', {
      name: new RegExp(`^(${english.states.loading}|${korean.states.loading})$`),
    }),
  ).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left >= innerWidth ||
        !image.checkVisibility(),
    ),
  );
}

/** Saves the page once two successive screenshots are identical. */
async function saveScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  await expect(async () => {
    const image = await page.screenshot({ path });
    const isStable = previousImage?.equals(image);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [200], timeout: 20_000 });
}

function defineCapture(
  capture: Capture,
  language: keyof typeof VARIANTS,
  state?: 'loading' | 'error' | 'offline',
): void {
  const name = [capture.name, state, language].filter(Boolean).join('.');
  const { text, options } = VARIANTS[language];

  test(name, async ({ server, openApp }) => {
    const user = capture.login && (await ApiUser.signIn(server.url, logins.emails[capture.login]));
    const http = user?.http ?? axios.create({ baseURL: server.url });
    const findWork = async (query: string): Promise<WorkSummary> =>
      (await http.get('/works', { params: { query } })).data.items[0];
    const path =
      typeof capture.path === 'string' ? capture.path : await capture.path({ http, findWork });

    const page = await openApp(path, user, {
      ...options,
      async preparePage(newPage) {
        await capture.preparePage?.(newPage);
        const isEndpoint = (url: URL): boolean =>
          url.origin === server.url && Boolean(capture.endpoint?.test(url.pathname));
        if (state === 'loading') {
          await newPage.route(isEndpoint, () => {});
        } else if (state === 'error') {
          await newPage.route(isEndpoint, (route) => route.abort());
        }
      },
    });

    if (state === 'loading') {
      await expect(page.getByRole('progressbar').first()).toBeVisible();
    } else {
      await waitUntilLoaded(page);
    }
    if (state === 'offline') {
      await page.context().setOffline(true);
      await expect(
        page.getByRole('alert').filter({ hasText: text.states.offline }).last(),
      ).toBeVisible();
    } else if (!state && capture.interact) {
      await capture.interact(page, text);
      await waitUntilLoaded(page);
    }
    await saveScreenshot(page, `screenshots/${name}.png`);
  });
}

export function defineCaptures(captures: Capture[]): void {
  for (const capture of captures) {
    defineCapture(capture, 'en');
    defineCapture(capture, 'ko');
    for (const state of capture.endpoint ? (['loading', 'error', 'offline'] as const) : []) {
      defineCapture(capture, 'en', state);
    }
  }
}
