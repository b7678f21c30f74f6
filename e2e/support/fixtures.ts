import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { ApiServer } from './ApiServer';
import { ApiUser } from './ApiUser';
import type { SignUpRequest } from '../../src/services/api/generated';

// Printed by the browser for a failed request, or by libraries under react-native-web.
const THIRD_PARTY_MESSAGE_PATTERN =
  /Failed to load resource|WebSocket connection to|props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported|Reduced motion setting is enabled|Disconnected from Metro|Blocked aria-hidden/;

export interface AppFixtures {
  server: ApiServer;
  signUp(displayName: string, overrides?: Partial<SignUpRequest>): Promise<ApiUser>;
  /** Opens a deep-link path on a device of its own: as `user`, or as a guest. */
  openApp(
    path: string,
    user?: ApiUser,
    options?: BrowserContextOptions & { preparePage?(page: Page): Promise<unknown> },
  ): Promise<Page>;
}

export const test = baseTest.extend<AppFixtures>({
  async server({}, provide) {
    const server = await ApiServer.startServer({ isSeeded: false });
    await provide(server);
    await server.stopServer();
    expect(server.output).not.toContain('Traceback');
  },

  async signUp({ server }, provide) {
    await provide((displayName, overrides) => ApiUser.signUp(server.url, displayName, overrides));
  },

  async openApp({ browser, baseURL, server }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];
    await provide(async (path, user, { preparePage, ...options } = {}) => {
      const credentials = user ? { userId: user.id, refreshToken: user.refreshToken } : null;
      const localStorage = [
        { name: 'apiUrl', value: server.url },
        { name: 'credentials', value: JSON.stringify(credentials) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
        ...options,
      });
      contexts.push(context);
      // Keeps Metro's Fast Refresh from reloading the page during a test.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !THIRD_PARTY_MESSAGE_PATTERN.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      await preparePage?.(page);
      await page.goto(`/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
