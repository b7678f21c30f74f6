import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createUserSummary, createWork } from '../../dev/testing/fixtures';
import { emitServerEvent, renderApp, setOnline } from '../../dev/testing/renderApp';

const NEW_WORK_TEXT = 'Sea Studio listed a new work: “Surf at Hyeopjae”.';

function serveOneNotification(overrides = {}) {
  const work = createWork();
  const notification = {
    id: 'notification-1',
    type: 'newWork',
    actor: createUserSummary(),
    work,
    workId: work.id,
    transactionId: null,
    commissionId: null,
    amount: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  fakeServer.setRoute('GET /notifications', () => createPage([notification]));
}

async function renderEmptyList() {
  fakeServer.setRoute('GET /notifications', () => createPage([]));
  await renderApp('notifications');
  await screen.findByText('No notifications yet');
}

test('shows a guest the sign-in state', async () => {
  await renderApp('notifications', { user: null });

  expect(await screen.findByText('Sign in to see your notifications')).toBeOnTheScreen();
});

test('pressing a notification marks it read', async () => {
  serveOneNotification();
  await renderApp('notifications');

  await userEvent.press(await screen.findByText(NEW_WORK_TEXT));

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /notifications/notification-1/read')).toHaveLength(1),
  );
});

test.each([
  [{ transactionId: 'transaction-1' }, 'GET /transactions/transaction-1'],
  [{ commissionId: 'commission-1' }, 'GET /commissions/commission-1'],
  [{ workId: 'work-1' }, 'GET /works/work-1'],
])('pressing a notification with %o loads %s', async (target, expectedRoute) => {
  serveOneNotification(target);
  await renderApp('notifications');

  await userEvent.press(await screen.findByText(NEW_WORK_TEXT));

  await waitFor(() => expect(fakeServer.getRequests(expectedRoute)).not.toHaveLength(0));
});

test('badge.update refetches the open list', async () => {
  await renderEmptyList();
  serveOneNotification();

  await emitServerEvent({ type: 'badge.update' });

  expect(await screen.findByText(NEW_WORK_TEXT)).toBeOnTheScreen();
});

test('pull to refresh refetches the list', async () => {
  await renderEmptyList();
  serveOneNotification();

  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(await screen.findByText(NEW_WORK_TEXT)).toBeOnTheScreen();
});

test('Retry reloads a failed list', async () => {
  fakeServer.setRoute('GET /notifications', () => new FakeFailure(500, 'internalError'));
  await renderApp('notifications');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveOneNotification();

  await userEvent.press(retryButton);

  expect(await screen.findByText(NEW_WORK_TEXT)).toBeOnTheScreen();
});

test('keeps the list under the banner while offline', async () => {
  serveOneNotification();
  await renderApp('notifications');
  await screen.findByText(NEW_WORK_TEXT);

  await setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(NEW_WORK_TEXT)).toBeOnTheScreen();
});
