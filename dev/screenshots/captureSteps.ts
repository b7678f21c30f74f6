import type { Page } from '@playwright/test';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Shows a state that the seed lacks, without changing the server that captures share. */
export function patchResponse<Body = object>(
  urlPattern: RegExp,
  getOverrides: (body: Body) => Partial<Body>,
): (page: Page) => Promise<unknown> {
  return (page) =>
    page.route(urlPattern, async (route) => {
      if (route.request().isNavigationRequest()) {
        return route.continue();
      }
      const response = await route.fetch();
      const body = await response.json();
      return route.fulfill({ response, json: { ...body, ...getOverrides(body) } });
    });
}
