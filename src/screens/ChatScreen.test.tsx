import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, FlatList } from 'react-native';

import {
  createMessage,
  receiveMessage,
  renderChat,
  sendText,
  serveChat,
  waitForSentMessage,
} from '../../dev/testing/chat';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createImage } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

beforeEach(() => serveChat([createMessage(1)]));

describe('states', () => {
  test('shows a guest the sign-in state', async () => {
    await renderApp('chat/artist-1', { user: null });

    expect(await screen.findByText('Sign in to see your messages')).toBeOnTheScreen();
  });

  test('shows not found, without a composer, for an unknown member', async () => {
    await renderApp('chat/unknown');

    expect(await screen.findByText('This member isn’t available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('a new chat shows a greeting and the safety notice', async () => {
    serveChat([], { id: null });
    await renderChat();

    expect(screen.getByText('Say hello to Sea Studio')).toBeOnTheScreen();
    expect(screen.getByText(/^Geolda records your agreement only/)).toBeOnTheScreen();
  });

  test('a blocked member sees the reason instead of the composer', async () => {
    serveChat([], { sendErrorCode: 'blocked' });
    await renderChat();

    expect(screen.getByText(/isn’t accepting messages/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('an incoming message', () => {
  beforeEach(async () => {
    await renderChat();
    await receiveMessage(createMessage(2));
  });

  test('is marked read', async () => {
    await waitFor(() =>
      expect(
        fakeServer.getRequests('POST /conversations/conversation-1/read').at(-1)?.body,
      ).toEqual({ messageId: 'message-2' }),
    );
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Sea Studio: Message 2',
    );
  });
});

describe('composer', () => {
  test.each([
    ['blank text', ' \n'],
    ['1,001 characters', '가'.repeat(1001)],
  ])('%s disables Send', async (_description, text) => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('1,001 characters announce the limit', async () => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText('Message'), '가'.repeat(1001));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at most 1,000 characters.',
    );
  });

  test('a keystroke does not re-render the list', async () => {
    await renderChat();
    const listProps = screen.UNSAFE_getAllByType(FlatList).at(-1).props;

    fireEvent.changeText(screen.getByLabelText('Message'), 'H');

    expect(Object.is(screen.UNSAFE_getAllByType(FlatList).at(-1).props, listProps)).toBe(true);
  });

  test('text is sent after photo permission was denied', async () => {
    await renderChat({ device: { requestPhotoPermission: async () => false } });
    await pressButton('Attach a photo');
    await pressButton('Choose from library');
    await pressButton('Not now');

    await sendText('Hello');

    expect(await waitForSentMessage(0)).toMatchObject({ text: 'Hello' });
  });
});

describe('actions', () => {
  test('pressing a photo opens the viewer', async () => {
    serveChat([createMessage(1, { text: null, image: createImage() })]);
    await renderChat();

    await pressButton(/^Sea Studio: Photo/);

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('Copy text writes the message to the clipboard', async () => {
    await renderChat();
    await userEvent.longPress(screen.getByText('Message 1'));

    await pressButton('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Message 1');
  });

  test.each([
    [/^Sea Studio: Message 1/, 'Report message'],
    ['More options', 'Report member'],
  ])('%s, then %s, opens Report', async (menuName, actionName) => {
    await renderChat();
    await pressButton(menuName);

    await pressButton(actionName);

    expect(await screen.findByRole('heading', { name: /^Report/ })).toBeOnTheScreen();
  });

  test('a confirmed block replaces the composer with Unblock', async () => {
    await renderChat();
    fakeServer.setRoute('PUT /users/artist-1/block', () =>
      serveChat([], { sendErrorCode: 'recipientBlocked' }),
    );
    await pressButton('More options');
    await pressButton('Block');
    await screen.findByText('Block Sea Studio?');

    await pressButton('Block');

    expect(await screen.findByRole('button', { name: 'Unblock Sea Studio' })).toBeOnTheScreen();
  });

  test('Unblock restores the composer', async () => {
    serveChat([], { sendErrorCode: 'recipientBlocked' });
    fakeServer.setRoute('DELETE /users/artist-1/block', () => serveChat([]));
    await renderChat();

    await pressButton('Unblock Sea Studio');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});
