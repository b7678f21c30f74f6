/** Captures screens of the seeded app into the ignored screenshots/ directory. */
import type { Page, Route } from '@playwright/test';

import { ApiServer } from '../../e2e/support/ApiServer';
import { ApiUser, createHttpClient } from '../../e2e/support/ApiUser';
import { type AppFixtures, test as appTest, expect } from '../../e2e/support/fixtures';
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
  /** Adds only the offline capture, for a form or a sheet that has no `endpoint`. */
  hasOfflineState?: boolean;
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

const refreshTokenByEmail = new Map<string, string>();

/** Signs in once per worker, because the server limits the sign-ins of one email. */
async function getSignedInUser(server: ApiServer, email: string): Promise<ApiUser> {
  const refreshToken = refreshTokenByEmail.get(email);
  if (refreshToken) {
    return ApiUser.restoreSession(server.url, refreshToken);
  }
  const user = await ApiUser.signIn(server.url, email);
  refreshTokenByEmail.set(email, user.refreshToken);
  return user;
}

async function openCapture(
  { server, openApp }: Pick<AppFixtures, 'server' | 'openApp'>,
  capture: Capture,
  language: keyof typeof VARIANTS,
): Promise<Page> {
  const user = capture.login && (await getSignedInUser(server, logins.emails[capture.login]));
  const http = user?.http ?? createHttpClient(server.url);
  const findWork = async (query: string): Promise<WorkSummary> =>
    (await http.get('/works', { params: { query } })).data.items[0];
  const path =
    typeof capture.path === 'string' ? capture.path : await capture.path({ http, findWork });
  return openApp(path, user, { ...VARIANTS[language].options, preparePage: capture.preparePage });
}

/** Captures the content and then, in English, the same page offline. */
function defineContentCapture(capture: Capture, language: keyof typeof VARIANTS): void {
  const { text } = VARIANTS[language];
  test(`${capture.name}.${language}`, async ({ server, openApp }) => {
    const page = await openCapture({ server, openApp }, capture, language);
    await waitUntilLoaded(page);
    if (capture.interact) {
      await capture.interact(page, text);
      await waitUntilLoaded(page);
    }
    await saveScreenshot(page, `screenshots/${capture.name}.${language}.png`);

    if (language === 'en' && (capture.endpoint || capture.hasOfflineState)) {
      await page.context().setOffline(true);
      await expect(page.getByText(text.states.offline).last()).toBeVisible();
      await saveScreenshot(page, `screenshots/${capture.name}.offline.en.png`);
    }
  });
}

/** Holds the requests to `endpoint` for the loading capture, then fails them for the error one. */
function defineFallbackCaptures(capture: Capture, endpoint: RegExp): void {
  test(`${capture.name}.loading-and-error`, async ({ server, openApp }) => {
    const heldRoutes: Route[] = [];
    const isEndpoint = (url: URL): boolean =>
      url.origin === server.url && endpoint.test(url.pathname);
    async function preparePage(newPage: Page): Promise<void> {
      await capture.preparePage?.(newPage);
      await newPage.route(isEndpoint, (route) => void heldRoutes.push(route));
    }

    const page = await openCapture({ server, openApp }, { ...capture, preparePage }, 'en');
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await saveScreenshot(page, `screenshots/${capture.name}.loading.en.png`);

    await page.route(isEndpoint, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await waitUntilLoaded(page);
    await saveScreenshot(page, `screenshots/${capture.name}.error.en.png`);
  });
}

export function defineCaptures(captures: Capture[]): void {
  for (const capture of captures) {
    defineContentCapture(capture, 'en');
    defineContentCapture(capture, 'ko');
    if (capture.endpoint) {
      defineFallbackCaptures(capture, capture.endpoint);
    }
  }
}
