import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';
import { fakeServer } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { createImage, createPage, createUserSummary } from './fixtures';
import { emitServerEvent, renderApp } from './renderApp';
import type {
  ConversationDetail,
  ConversationSummary,
  ErrorCode,
  MessageItem,
  MessageSendFrame,
} from '../../src/services/api/generated';
import type { AppServices } from '../../src/services/appServices';

export const MESSAGES_ROUTE = 'GET /conversations/conversation-1/messages';

/** A message from the artist, sent `index` minutes after 9:00 on Sunday 1 March 2026. */
export function createMessage(index: number, overrides: Partial<MessageItem> = {}): MessageItem {
  return {
    id: `message-${index}`,
    conversationId: 'conversation-1',
    senderId: 'artist-1',
    clientId: `client-${index}`,
    text: `Message ${index}`,
    imagePath: null,
    image: null,
    sentAt: new Date(2026, 2, 1, 9, index).toISOString(),
    ...overrides,
  };
}

export function serveConversationList(overrides: Partial<ConversationSummary> = {}): void {
  const summary: ConversationSummary = {
    id: 'conversation-1',
    counterparty: createUserSummary(),
    unreadCount: 0,
    lastMessageAt: createMessage(1).sentAt,
    lastMessage: { id: 'message-1', senderId: 'artist-1', text: 'It is framed.' },
    ...overrides,
  };
  fakeServer.setRoute('GET /conversations', () => createPage([summary]));
}

/** `messages` are newest first. */
export function serveChat(
  messages: MessageItem[],
  overrides: Partial<ConversationDetail> = {},
): void {
  const conversation: ConversationDetail = {
    id: 'conversation-1',
    counterparty: createUserSummary(),
    sendErrorCode: null,
    ...overrides,
  };
  fakeServer.setRoute('GET /users/artist-1/conversation', () => conversation);
  fakeServer.setRoute('POST /conversations', () => ({ id: 'conversation-1' }));
  fakeServer.setRoute('POST /conversations/conversation-1/read', () => null);
  fakeServer.setRoute(MESSAGES_ROUTE, () => createPage(messages));
}

/** Opens the chat that `serveChat` set up, and waits until it is loaded and connected. */
export async function renderChat(options?: Parameters<typeof renderApp>[1]): Promise<AppServices> {
  const services = await renderApp('chat/artist-1', options);
  await screen.findByRole('heading', { name: 'Sea Studio' });
  await waitFor(() => {
    expect(services.realtime.isConnected.getValue()).toBe(true);
    expect(services.queryClient.isFetching()).toBe(0);
  });
  await advanceTime(0);
  return services;
}

export async function sendText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

export function getSentMessages(): MessageSendFrame[] {
  return FakeWebSocket.getSentFrames('message.send');
}

export function waitForSentMessage(index: number): Promise<MessageSendFrame> {
  return waitFor(() => {
    const frame = getSentMessages()[index];
    if (!frame) {
      throw new Error(`the app has sent no message.send frame with index=${index}`);
    }
    return frame;
  });
}

/** The message that the server stores for the app's `message.send` frame number `index`. */
export async function createSentMessage(index: number): Promise<MessageItem> {
  const { clientId, text = null, imagePath = null } = await waitForSentMessage(index);
  const image = imagePath ? createImage(imagePath) : null;
  return createMessage(100 + index, { senderId: 'buyer-1', clientId, text, imagePath, image });
}

export async function acknowledgeMessage(index: number): Promise<void> {
  const message = await createSentMessage(index);
  await emitServerEvent({ type: 'message.ack', clientId: message.clientId, message });
}

export async function refuseMessage(index: number, code: ErrorCode): Promise<void> {
  const { clientId } = await waitForSentMessage(index);
  await emitServerEvent({ type: 'error', clientId, code, message: code, retryAfterSeconds: null });
}

export function receiveMessage(message: MessageItem): Promise<void> {
  return emitServerEvent({ type: 'message.new', recipientId: 'buyer-1', message });
}

/** The bubbles' accessibility labels, oldest first. */
export function getBubbleLabels(): string[] {
  return screen
    .queryAllByLabelText(/^(You|Sea Studio): /)
    .map((bubble) => bubble.props.accessibilityLabel)
    .reverse();
}
