import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../dev/testing/advanceTime';
import {
  createMessage,
  getBubbleLabels,
  MESSAGES_ROUTE,
  receiveMessage,
  renderChat,
  serveChat,
} from '../../../dev/testing/chat';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import { createAccessToken, createAuthResult, createPage } from '../../../dev/testing/fixtures';
import { emitServerEvent, renderApp, setOnline } from '../../../dev/testing/renderApp';

const PAGE_SIZE = 3;
const TOKEN_LIFETIME_MS = 15 * 60 * 1000;

function createMessages(count: number) {
  return Array.from({ length: count }, (_, index) => createMessage(count - index));
}

function servePagedMessages(count: number) {
  fakeServer.setRoute(MESSAGES_ROUTE, ({ query }) => {
    const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
    const items = createMessages(count).slice(endIndex - PAGE_SIZE, endIndex);
    return createPage(items, endIndex < count ? String(endIndex) : null);
  });
}

function getShownIndexes() {
  return getBubbleLabels().map((label) => Number(/Message (\d+)/.exec(label)?.[1]));
}

beforeEach(() => serveChat([createMessage(1)]));

test('message.new appears once and without a request', async () => {
  await renderChat();
  const requestCount = fakeServer.getRequests(MESSAGES_ROUTE).length;

  await receiveMessage(createMessage(2));
  await receiveMessage(createMessage(2));

  await waitFor(() => expect(getShownIndexes()).toEqual([1, 2]));
  expect(fakeServer.getRequests(MESSAGES_ROUTE)).toHaveLength(requestCount);
});

test('a response that predates message.new does not remove the message', async () => {
  await renderChat();
  const delayMs = 1000;
  fakeServer.setRoute(
    MESSAGES_ROUTE,
    () => new Promise((resolve) => setTimeout(resolve, delayMs, createPage(createMessages(1)))),
  );
  await emitServerEvent({ type: 'conversation.updated', conversationId: 'conversation-1' });
  serveChat(createMessages(2));

  await receiveMessage(createMessage(2));
  await advanceTime(delayMs * 2);

  expect(getShownIndexes()).toEqual([1, 2]);
});

test('conversation.updated removes a hidden message', async () => {
  await renderChat();
  serveChat([]);

  await emitServerEvent({ type: 'conversation.updated', conversationId: 'conversation-1' });

  await waitFor(() => expect(getShownIndexes()).toEqual([]));
});

test('scrolling to the oldest message loads the next page', async () => {
  servePagedMessages(5);
  await renderChat();

  fireEvent(screen.getByText('Message 3'), 'endReached');

  await waitFor(() => expect(getShownIndexes()).toEqual([1, 2, 3, 4, 5]));
});

test('5,000 loaded messages mount fewer than 50 rows', async () => {
  serveChat(createMessages(5000));
  await renderChat();

  expect(getShownIndexes()).toContain(5000);
  expect(getShownIndexes().length).toBeLessThan(50);
});

test('after token expiry in the background, more than a page of new messages shows once', async () => {
  await renderChat();
  const accessToken = createAccessToken('token-2');
  fakeServer.setRoute('POST /auth/refresh', () => createAuthResult({ accessToken }));
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + TOKEN_LIFETIME_MS);
  servePagedMessages(5);

  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(FakeWebSocket.getOpenSocket().protocols).toContain(accessToken));
  fireEvent(await screen.findByText('Message 3'), 'endReached');

  await waitFor(() => expect(getShownIndexes()).toEqual([1, 2, 3, 4, 5]));
});

test('an offline restart shows the cached messages', async () => {
  await renderChat();
  await advanceTime(5000);
  screen.unmount();
  await setOnline(false);

  await renderApp('chat/artist-1');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});
