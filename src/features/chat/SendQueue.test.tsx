import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './requestAcknowledgement';
import { MAXIMUM_RETRY_DELAY_MS } from './SendQueue';
import { readSendQueue } from './sendQueueStorage';
import { advanceTime } from '../../../dev/testing/advanceTime';
import {
  acknowledgeMessage,
  createSentMessage,
  getBubbleLabels,
  getSentMessages,
  refuseMessage,
  renderChat,
  sendText,
  serveChat,
  waitForSentMessage,
} from '../../../dev/testing/chat';
import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import {
  createAuthResult,
  createCurrentUser,
  createImage,
  createUserSummary,
} from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/pressButton';
import { setOnline } from '../../../dev/testing/renderApp';
import { tapPushNotification } from '../../../dev/testing/tapPushNotification';
import { getSendQueueKey } from '../../constants/storageKeys';

const BLOCKED_TEXT = 'This member isn’t accepting messages or trades from you.';

async function attachPhoto() {
  await pressButton('Attach a photo');
  await pressButton('Choose from library');
  await screen.findByLabelText(/^You: Photo/);
}

/** Returns a function that completes the upload. */
function suspendUpload() {
  let resolveUpload: (image: unknown) => void;
  const response = new Promise((resolve) => (resolveUpload = resolve));
  fakeServer.setRoute('POST /media', () => response);
  return () => act(async () => resolveUpload(createImage()));
}

beforeEach(() => {
  serveChat([]);
  fakeServer.setRoute('POST /media', () => createImage());
});

test('a first message opens the conversation and shows its time once acknowledged', async () => {
  serveChat([], { id: null });
  await renderChat();
  await sendText('Hello');
  serveChat([await createSentMessage(0)]);

  await acknowledgeMessage(0);

  await waitFor(() => expect(getBubbleLabels()).toEqual(['You: Hello · 10:40 am']));
});

test('text, a photo with a slow upload and text queued offline are sent in order', async () => {
  await renderChat();
  const completeUpload = suspendUpload();
  await setOnline(false);
  await sendText('1');
  await attachPhoto();
  await sendText('3');

  await setOnline(true);
  await acknowledgeMessage(0);
  await advanceTime(5000);
  await completeUpload();
  await acknowledgeMessage(1);
  await acknowledgeMessage(2);

  const contents = getSentMessages().map((frame) => frame.text ?? frame.imagePath);
  expect(contents).toEqual(['1', 'image-1', '3']);
});

test('a restart after a lost acknowledgement resends the clientId and shows one bubble', async () => {
  await renderChat();
  await sendText('Hello');
  serveChat([await createSentMessage(0)]);

  screen.unmount();
  await renderChat();

  expect(await waitForSentMessage(1)).toEqual(getSentMessages()[0]);
  expect(getBubbleLabels()).toEqual(['You: Hello · 10:40 am']);
});

test('an acknowledged photo is removed from the device', async () => {
  const { device } = await renderChat();
  await attachPhoto();

  await acknowledgeMessage(0);

  expect(await readSendQueue('buyer-1')).toEqual([]);
  expect(device.files.deletePersistedFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['a timeout', () => advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS)],
  ['a disconnect', () => act(async () => FakeWebSocket.getOpenSocket().close(1006))],
  ['serviceUnavailable', () => refuseMessage(0, 'serviceUnavailable')],
])('after %s the frame is resent without a second upload', async (_description, failAttempt) => {
  await renderChat();
  await attachPhoto();
  const firstFrame = await waitForSentMessage(0);

  await failAttempt();

  expect(await waitForSentMessage(1)).toEqual(firstFrame);
  expect(fakeServer.getRequests('POST /media')).toHaveLength(1);
});

test('an upload is retried after a network failure', async () => {
  fakeServer.setRoute('POST /media', () => NETWORK_FAILURE);
  await renderChat();
  await attachPhoto();

  fakeServer.setRoute('POST /media', () => createImage());

  expect(await waitForSentMessage(0)).toMatchObject({ imagePath: 'image-1' });
});

test.each([
  ['slow', suspendUpload],
  ['repeatedly failing', () => fakeServer.setRoute('POST /media', () => NETWORK_FAILURE)],
])('a %s upload does not delay a message to another user', async (_description, serveUpload) => {
  fakeServer.setRoute('GET /users/artist-2/conversation', () => ({
    id: 'conversation-2',
    counterparty: createUserSummary({ id: 'artist-2', displayName: 'Clay Studio' }),
    sendErrorCode: null,
  }));
  const { device } = await renderChat();
  serveUpload();
  await attachPhoto();
  await tapPushNotification(device, 'chat/artist-2');
  await screen.findByRole('heading', { name: 'Clay Studio' });

  await sendText('Hello');

  expect(await waitForSentMessage(0)).toMatchObject({ conversationId: 'conversation-2' });
});

test('a refused upload shows the reason', async () => {
  fakeServer.setRoute('POST /media', () => new FakeFailure(422, 'corruptImage'));
  await renderChat();

  await attachPhoto();

  expect(await screen.findByText('This photo is damaged and can’t be opened.')).toBeOnTheScreen();
});

describe('a refused message', () => {
  beforeEach(async () => {
    await renderChat();
    await sendText('Refused');
    await refuseMessage(0, 'blocked');
    await screen.findByText(BLOCKED_TEXT);
  });

  test('is not resent and does not delay a later message', async () => {
    await advanceTime(MAXIMUM_RETRY_DELAY_MS);

    await sendText('Later');

    expect(await waitForSentMessage(1)).toMatchObject({ text: 'Later' });
  });

  test('is resent with its clientId by Retry', async () => {
    await pressButton('Retry');

    expect(await waitForSentMessage(1)).toEqual(getSentMessages()[0]);
  });

  test('is removed by a confirmed Delete', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
    const dialog = within(await screen.findByLabelText('Delete this message?'));

    await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(getBubbleLabels()).toEqual([]));
  });
});

test('an unreadable stored queue does not prevent new messages', async () => {
  await AsyncStorage.setItem(getSendQueueKey('buyer-1'), '{"version":');
  await renderChat();

  await sendText('Hello');

  expect(await waitForSentMessage(0)).toMatchObject({ text: 'Hello' });
});

test('a queue with an upload in flight at sign-out is deleted and never sent as the next user', async () => {
  const { session } = await renderChat();
  const completeUpload = suspendUpload();
  await attachPhoto();
  await sendText('Private');

  await act(() => session.signOut());
  await act(() => session.signIn(createAuthResult({ user: createCurrentUser({ id: 'buyer-2' }) })));
  await completeUpload();
  await advanceTime(MAXIMUM_RETRY_DELAY_MS);

  expect(getSentMessages()).toEqual([]);
  expect(await AsyncStorage.getItem(getSendQueueKey('buyer-1'))).toBeNull();
});
