import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 8083;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  globalSetup: './e2e/support/buildPreview.ts',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots', testMatch: '*.capture.ts' },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--font-render-hinting=none'] },
  },
  webServer: {
    command: `npx expo start dev/preview --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
