import { patchResponse } from './captureSteps';
import { type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';
import type { CurrentUser, ReportItem } from '../../src/services/api/generated';

async function getWorkPath({ findWork }: CaptureContext): Promise<string> {
  return `works/${(await findWork('Canola')).id}`;
}

function extendText(report: ReportItem): ReportItem {
  const name = '스무 글자까지 가득 채운 이름의 공방';
  return {
    ...report,
    category: 'childSafety',
    openReportCount: 1_284,
    targetOwnerName: name,
    reporter: { ...report.reporter, displayName: name },
    snapshot: { ...report.snapshot, title: 'W'.repeat(60) },
  };
}

const CURRENT_USER_URL = /\/me$/;
const REPORTS_URL = /\/admin\/reports\?/;
const ADMIN_REPORTS = { login: 'moderator', path: 'admin/reports' } as const;

defineCaptures([
  {
    name: 'report',
    hasOfflineState: true,
    login: 'buyer',
    path: getWorkPath,
    async interact(page, text) {
      await pressButton(page, text.common.report);
      await page.getByRole('radio', { name: text.moderation.categories.copiedWork }).click();
    },
  },
  {
    name: 'report-errors',
    login: 'buyer',
    path: getWorkPath,
    async interact(page, text) {
      await pressButton(page, text.common.report);
      await pressButton(page, text.moderation.report.submit);
    },
  },
  { name: 'admin-reports', ...ADMIN_REPORTS, endpoint: /^\/admin\/reports/ },
  {
    name: 'admin-reports-history',
    ...ADMIN_REPORTS,
    interact: (page, text) =>
      page.getByRole('tab', { name: text.moderation.admin.lists.history }).click(),
  },
  {
    name: 'admin-reports-hide',
    ...ADMIN_REPORTS,
    interact: (page, text) =>
      page.getByRole('button', { name: text.moderation.admin.hide.label }).first().click(),
  },
  {
    name: 'admin-reports-restore',
    ...ADMIN_REPORTS,
    async interact(page, text) {
      await page.getByRole('tab', { name: text.moderation.admin.lists.history }).click();
      await pressButton(page, text.moderation.admin.restore.label);
    },
  },
  {
    name: 'admin-reports-scrolled',
    ...ADMIN_REPORTS,
    interact: (page, text) =>
      page
        .getByRole('button', { name: text.moderation.admin.hide.label })
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'admin-reports-empty',
    ...ADMIN_REPORTS,
    preparePage: patchResponse(REPORTS_URL, () => ({ items: [] })),
  },
  {
    name: 'admin-reports-extreme',
    ...ADMIN_REPORTS,
    preparePage: patchResponse<{ items: ReportItem[] }>(REPORTS_URL, ({ items }) => ({
      items: items.map(extendText),
    })),
  },
  { name: 'admin-reports-forbidden', ...ADMIN_REPORTS, login: 'buyer' },
  { name: 'admin-reports-guest', path: ADMIN_REPORTS.path },
  { name: 'account', login: 'childArtist', path: 'account', endpoint: CURRENT_USER_URL },
  { name: 'account-guest', path: 'account' },
  { name: 'account-delete', login: 'buyer', path: 'account/delete', hasOfflineState: true },
  { name: 'account-delete-guest', path: 'account/delete' },
  {
    name: 'account-delete-confirm',
    login: 'buyer',
    path: 'account/delete',
    interact: (page, text) => pressButton(page, text.account.deletion.submit),
  },
  { name: 'account-browse-only', login: 'browseOnly', path: 'my-page' },
  {
    name: 'account-hidden',
    login: 'buyer',
    path: 'my-page',
    preparePage: patchResponse<CurrentUser>(CURRENT_USER_URL, () => ({ status: 'hidden' })),
  },
  {
    name: 'guardian-consent',
    login: 'browseOnly',
    path: 'guardian-consent',
    endpoint: CURRENT_USER_URL,
  },
  { name: 'guardian-consent-guest', path: 'guardian-consent' },
  { name: 'guardian-consent-granted', login: 'childArtist', path: 'guardian-consent' },
  {
    name: 'guardian-consent-withdrawn',
    login: 'browseOnly',
    path: 'guardian-consent',
    preparePage: patchResponse<CurrentUser>(CURRENT_USER_URL, (user) => ({
      consentWithdrawnAt: user.createdAt,
    })),
  },
  { name: 'help', path: 'help', hasOfflineState: true },
  {
    name: 'help-contact',
    path: 'help',
    interact: (page, text) =>
      page.getByRole('button', { name: text.help.contact.action }).scrollIntoViewIfNeeded(),
  },
]);
