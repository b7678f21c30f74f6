import { test } from '../../e2e/support/fixtures';
import { waitForEmailedLink } from '../../e2e/support/waitForEmailedLink';

for (const [locale, width, colorScheme] of [
  ['en', 390, 'light'],
  ['ko', 320, 'dark'],
] as const) {
  test(`account-pages.${locale}`, async ({ browser, server, signUp }) => {
    const child = await signUp('Crayon Club', {
      birthYear: new Date().getFullYear() - 12,
      guardianConsent: true,
      guardianEmail: 'guardian@example.com',
    });
    const page = await browser.newPage({ locale, colorScheme, viewport: { width, height: 700 } });

    async function captureAfter(navigation: Promise<unknown>, name: string): Promise<void> {
      await navigation;
      await page.waitForLoadState();
      await page.screenshot({ path: `screenshots/page-${name}.${locale}.png`, fullPage: true });
    }

    const consentUrl = await waitForEmailedLink(server, '/guardian-consent');
    await captureAfter(page.goto(consentUrl), 'consent-granted');
    await captureAfter(page.getByRole('button').click(), 'consent-withdrawn');
    await captureAfter(page.goto(`${server.url}/guardian-consent`), 'consent-invalid-link');

    await captureAfter(
      page.goto(`${server.url}/account-deletion/confirm`),
      'deletion-invalid-link',
    );
    await captureAfter(page.goto(`${server.url}/account-deletion`), 'deletion-request');
    await page.getByRole('textbox').fill(child.email);
    await captureAfter(page.getByRole('button').click(), 'deletion-link-sent');
    const deletionUrl = await waitForEmailedLink(server, '/account-deletion/confirm');
    await captureAfter(page.goto(deletionUrl), 'deletion-confirm');
    await captureAfter(page.getByRole('button').click(), 'deletion-requested');
    await page.close();
  });
}
