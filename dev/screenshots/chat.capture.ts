import type { Page } from '@playwright/test';

import { UNKNOWN_ID } from './captureSteps';
import { type Capture, type CaptureContext, defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';
import type { ConversationSummary } from '../../src/services/api/generated';

const RECEIVED_TEXT = 'Beautiful. When can you send it?';
const LONG_TEXT =
  '액자 포함해서 보내 주실 수 있을까요? https://example.com/a-very-long-address/without-any-spaces-in-it/0123456789012345678901234567890123456789\nThank you!';

async function findCounterpartyId({ http }: CaptureContext, displayName: string): Promise<string> {
  const items: ConversationSummary[] = (await http.get('/conversations')).data.items;
  return String(
    items.find((item) => item.counterparty.displayName === displayName)?.counterparty.id,
  );
}

function getChatPath(displayName: string): Capture['path'] {
  return async (context) => `chat/${await findCounterpartyId(context, displayName)}`;
}

async function getArtistChatPath({ findWork }: CaptureContext): Promise<string> {
  return `chat/${(await findWork('Surf at Hyeopjae')).sellerId}`;
}

async function blockCornerCafe(context: CaptureContext): Promise<string> {
  const userId = await findCounterpartyId(context, 'Corner Cafe');
  await context.http.put(`/users/${userId}/block`);
  return userId;
}

function refuseMessages(page: Page): Promise<void> {
  return page.routeWebSocket(/\/ws$/, (socket) =>
    socket.onMessage((frame) => {
      const { clientId } = JSON.parse(String(frame));
      socket.send(JSON.stringify({ type: 'error', code: 'blocked', clientId }));
    }),
  );
}

const sendMessage: NonNullable<Capture['interact']> = async (page, text) => {
  await page.getByRole('textbox').fill(LONG_TEXT);
  await pressButton(page, text.chat.send);
};

defineCaptures([
  { name: 'messages', login: 'artist', path: 'messages', endpoint: /^\/conversations/ },
  { name: 'messages-empty', login: 'newUser', path: 'messages' },
  {
    name: 'messages-queued',
    login: 'newUser',
    path: getArtistChatPath,
    async interact(page, text) {
      await page.context().setOffline(true);
      await page.getByText(text.chat.offlineBanner).waitFor();
      await sendMessage(page, text);
      await pressButton(page, text.common.back);
      await page.getByRole('tab', { name: text.tabs.Messages }).click();
    },
  },
  { name: 'messages-guest', path: 'messages' },
  { name: 'chat', login: 'artist', path: getChatPath('Blue Door'), endpoint: /\/messages$/ },
  { name: 'chat-empty', login: 'newUser', path: getArtistChatPath },
  { name: 'chat-minor', login: 'childArtist', path: getArtistChatPath },
  { name: 'chat-not-found', login: 'newUser', path: `chat/${UNKNOWN_ID}` },
  { name: 'chat-guest', path: getArtistChatPath },
  {
    name: 'chat-menu',
    login: 'artist',
    path: getChatPath('Blue Door'),
    interact: (page, text) => pressButton(page, text.common.moreOptions),
  },
  {
    name: 'chat-message-actions',
    login: 'artist',
    path: getChatPath('Blue Door'),
    interact: (page) => page.getByText(RECEIVED_TEXT).click(),
  },
  {
    name: 'chat-refused',
    login: 'artist',
    path: getChatPath('Blue Door'),
    preparePage: refuseMessages,
    async interact(page, text) {
      await sendMessage(page, text);
      await page.getByText(text.errors.blocked).waitFor();
    },
  },
  {
    name: 'chat-delete-dialog',
    login: 'artist',
    path: getChatPath('Blue Door'),
    preparePage: refuseMessages,
    async interact(page, text) {
      await sendMessage(page, text);
      await pressButton(page, text.common.delete);
    },
  },
  {
    name: 'chat-report-message',
    login: 'artist',
    path: getChatPath('Blue Door'),
    async interact(page, text) {
      await page.getByText(RECEIVED_TEXT).click();
      await pressButton(page, text.chat.reportMessage);
    },
  },
  {
    name: 'chat-too-long',
    login: 'artist',
    path: getChatPath('Blue Door'),
    interact: (page) => page.getByRole('textbox').fill(LONG_TEXT.repeat(8)),
  },
  {
    name: 'chat-blocked',
    login: 'artist',
    path: async (context) => `chat/${await blockCornerCafe(context)}`,
  },
  {
    name: 'blocked-users',
    login: 'artist',
    path: (context) => blockCornerCafe(context).then(() => 'blocked'),
    endpoint: /^\/me\/blocked-users/,
  },
  { name: 'blocked-users-empty', login: 'newUser', path: 'blocked' },
  { name: 'blocked-users-guest', path: 'blocked' },
]);
