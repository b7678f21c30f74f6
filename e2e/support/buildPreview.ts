import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildPreview(config: FullConfig): Promise<void> {
  const baseUrl = config.projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), baseUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`the preview bundle failed to build: ${body.slice(0, 2000)}`);
  }
}
