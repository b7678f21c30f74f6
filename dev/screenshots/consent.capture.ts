import { patchResponse } from './captureSteps';
import { defineCaptures } from './defineCaptures';
import { expect, test } from '../../e2e/support/fixtures';
import { pressButton } from '../../e2e/support/pressButton';
import type { CurrentUser } from '../../src/services/api/generated';

const CONSENT_SCREEN = { login: 'childArtist', path: 'guardian-consent' } as const;
const GUARDIAN_URL_PATTERN = /^http\S+\/guardian-consent\?token=\S+$/gm;

defineCaptures([
  {
    name: 'guardian-email-sheet',
    ...CONSENT_SCREEN,
    hasOfflineState: true,
    interact: (page, text) => pressButton(page, text.consent.email.change),
  },
  {
    name: 'guardian-email-withdrawn',
    ...CONSENT_SCREEN,
    preparePage: patchResponse<CurrentUser>(/\/me$/, (user) => ({
      guardianConsent: false,
      isBrowseOnly: true,
      consentWithdrawnAt: user.createdAt,
    })),
    interact: (page, text) => page.getByText(text.consent.email.sentTo).waitFor(),
  },
]);

test('page-consent-other-recipient.en', async ({ page, server, signUp }) => {
  const child = await signUp('Crayon Club', { birthYear: new Date().getFullYear() - 12 });
  for (const guardianEmail of ['first@example.com', 'second@example.com']) {
    await child.http.put('/me/guardian-consent', { guardianConsent: true, guardianEmail });
  }
  const findUrls = (): string[] => server.output.match(GUARDIAN_URL_PATTERN) ?? [];
  await expect.poll(findUrls).toHaveLength(2);
  const [firstUrl = '', secondUrl = ''] = findUrls();
  await page.goto(firstUrl);
  await pressButton(page, 'Withdraw consent');
  await page.waitForURL(/\/withdraw$/);

  await page.goto(secondUrl);

  await page.screenshot({ path: 'screenshots/page-consent-other-recipient.en.png' });
});
