import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createMessage,
  receiveMessage,
  refuseMessage,
  sendText,
  serveChat,
  serveConversationList,
} from '../../dev/testing/chat';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp, setOnline } from '../../dev/testing/renderApp';
import { tapPushNotification } from '../../dev/testing/tapPushNotification';

async function openUncachedChatOffline() {
  serveConversationList();
  await renderApp('messages');
  const preview = await screen.findByText('It is framed.');
  await setOnline(false);
  await userEvent.press(preview);
}

test('shows a guest the sign-in state', async () => {
  await renderApp('messages', { user: null });

  expect(await screen.findByText('Sign in to see your messages')).toBeOnTheScreen();
});

test('shows the empty state without conversations', async () => {
  fakeServer.setRoute('GET /conversations', () => createPage([]));
  await renderApp('messages');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a row states its unread count', async () => {
  serveConversationList({ unreadCount: 2 });
  await renderApp('messages');

  expect(await screen.findByRole('link', { name: /Sea Studio · 2 unread/ })).toBeOnTheScreen();
});

test('previews an own photo as "You: Photo"', async () => {
  serveConversationList({ lastMessage: { senderId: 'buyer-1', text: null } });
  await renderApp('messages');

  expect(await screen.findByText('You: Photo')).toBeOnTheScreen();
});

test('message.new updates the preview', async () => {
  serveConversationList();
  await renderApp('messages');
  await screen.findByText('It is framed.');
  serveConversationList({ lastMessage: createMessage(2) });

  await receiveMessage(createMessage(2));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a chat whose message arrived by event also loads its earlier messages', async () => {
  serveConversationList();
  serveChat([createMessage(2), createMessage(1)]);
  await renderApp('messages');
  await receiveMessage(createMessage(2));

  await userEvent.press(await screen.findByText('It is framed.'));

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a chat that was never loaded opens offline under the member’s name', async () => {
  await openUncachedChatOffline();

  expect(await screen.findByRole('heading', { name: 'Sea Studio' })).toBeOnTheScreen();
});

test('a row previews a queued message as sending', async () => {
  await openUncachedChatOffline();
  await sendText('Hello');

  await pressButton('Back');

  expect(await screen.findByRole('link', { name: /You: Hello · Sending…/ })).toBeOnTheScreen();
});

describe('a first message to a user', () => {
  beforeEach(async () => {
    fakeServer.setRoute('GET /conversations', () => createPage([]));
    serveChat([], { id: null });
    const { device } = await renderApp('messages');
    await screen.findByText('No messages yet');
    await tapPushNotification(device, 'chat/artist-1');
    await screen.findByText('Say hello to Sea Studio');
  });

  test('is listed as sending while offline', async () => {
    await setOnline(false);
    await sendText('Hello');

    await pressButton('Back');

    expect(await screen.findByLabelText('Sea Studio · You: Hello · Sending…')).toBeOnTheScreen();
  });

  test('is listed as not sent after a refusal', async () => {
    await sendText('Hello');
    await refuseMessage(0, 'blocked');

    await pressButton('Back');

    expect(await screen.findByLabelText('Sea Studio · You: Hello · Not sent')).toBeOnTheScreen();
  });
});

test('reopening a chat restores its draft', async () => {
  await openUncachedChatOffline();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Draft');
  await pressButton('Back');

  await userEvent.press(await screen.findByText('It is framed.'));

  expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
});
