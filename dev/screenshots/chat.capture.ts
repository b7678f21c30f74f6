import type { Page } from '@playwright/test';

import { type Capture, type CaptureContext, defineCaptures } from './defineCaptures';
import { expect } from '../../e2e/support/fixtures';
import type { ConversationSummary } from '../../src/services/api/generated';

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

defineCaptures([
  { name: 'messages', login: 'artist', path: 'messages', endpoint: /^\/conversations/ },
  { name: 'messages-empty', login: 'newUser', path: 'messages' },
  { name: 'messages-guest', path: 'messages' },
  { name: 'chat', login: 'artist', path: getChatPath('Blue Door'), endpoint: /\/messages$/ },
  { name: 'chat-empty', login: 'newUser', path: getArtistChatPath },
  { name: 'chat-minor', login: 'childArtist', path: getArtistChatPath },
  { name: 'chat-not-found', login: 'newUser', path: 'chat/00000000-0000-4000-8000-000000000000' },
  {
    name: 'chat-menu',
    login: 'artist',
    path: getChatPath('Blue Door'),
    interact: (page, text) => page.getByRole('button', { name: text.common.moreOptions }).click(),
  },
  {
    name: 'chat-message-actions',
    login: 'artist',
    path: getChatPath('Blue Door'),
    interact: (page) => page.getByText('Beautiful. When can you send it?').click(),
  },
  {
    name: 'chat-refused',
    login: 'artist',
    path: getChatPath('Blue Door'),
    preparePage: refuseMessages,
    async interact(page, text) {
      await page.getByRole('textbox').fill(LONG_TEXT);
      await page.getByRole('button', { name: text.chat.send, exact: true }).click();
      await expect(page.getByText(text.errors.blocked)).toBeVisible();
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
