import { screen, userEvent, within } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import {
  createCurrentUser,
  createImage,
  createPage,
  createUserSummary,
} from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import type { ReportItem } from '../services/api/generated';

const OPEN_REPORT: ReportItem = {
  id: 'report-1',
  targetType: 'work',
  targetId: 'work-1',
  targetOwnerId: 'artist-1',
  targetOwnerName: 'Sea Studio',
  reporterId: 'buyer-2',
  reporter: createUserSummary({ id: 'buyer-2', displayName: 'Corner Cafe' }),
  category: 'copiedWork',
  reason: 'From a poster',
  snapshot: { title: 'Moon Jar', text: 'Porcelain', stars: null, images: [createImage()] },
  openReportCount: 2,
  state: 'open',
  isRestored: false,
  createdAt: '2026-03-01T09:00:00Z',
  resolvedAt: null,
};

async function renderAsModerator(historyState: ReportItem['state'] = 'hidden') {
  fakeServer.setRoute('GET /admin/reports', ({ query }) =>
    createPage([
      query.list === 'queue'
        ? OPEN_REPORT
        : {
            ...OPEN_REPORT,
            id: 'report-2',
            state: historyState,
            resolvedAt: new Date().toISOString(),
          },
    ]),
  );
  await renderApp('admin/reports', { user: createCurrentUser({ role: 'moderator' }) });
}

async function confirmDialog(title: string, name: string) {
  const dialog = await screen.findByLabelText(title);
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

test('a user without the moderator role sees an explanation and requests no reports', async () => {
  await renderApp('admin/reports');

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  expect(fakeServer.getRequests('GET /admin/reports')).toEqual([]);
});

test('the queue shows the report and the reported content', async () => {
  await renderAsModerator();

  for (const text of [
    'Copied work',
    '“From a poster”',
    '2 open reports',
    'Moon Jar',
    'Porcelain',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('Hide is sent only after its confirmation', async () => {
  const route = 'POST /admin/reports/report-1/hide';
  fakeServer.setRoute(route, () => null);
  await renderAsModerator();
  await pressButton('Hide');
  expect(fakeServer.getRequests(route)).toEqual([]);

  await confirmDialog('Hide “Moon Jar”?', 'Hide');

  expect(await screen.findByText('Hidden. You can restore it from History.')).toBeOnTheScreen();
});

test('dismissing the last report shows the empty state', async () => {
  fakeServer.setRoute('POST /admin/reports/report-1/dismiss', () =>
    fakeServer.setRoute('GET /admin/reports', () => createPage([])),
  );
  await renderAsModerator();

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a hidden report in History can be restored', async () => {
  fakeServer.setRoute('POST /admin/reports/report-2/restore', () => null);
  await renderAsModerator();
  await userEvent.press(await screen.findByRole('tab', { name: 'History' }));

  await pressButton('Restore');
  await confirmDialog('Show this again?', 'Restore');

  expect(await screen.findByText('Restored.')).toBeOnTheScreen();
});

test('History shows when a report was decided', async () => {
  await renderAsModerator();

  await userEvent.press(await screen.findByRole('tab', { name: 'History' }));

  expect(await screen.findByText('Hidden · Just now')).toBeOnTheScreen();
});

test('a dismissed report in History links to its work', async () => {
  await renderAsModerator('dismissed');

  await userEvent.press(await screen.findByRole('tab', { name: 'History' }));

  await screen.findByText(/^Dismissed/);
  expect(screen.getByRole('button', { name: 'Open work' })).toBeOnTheScreen();
});
