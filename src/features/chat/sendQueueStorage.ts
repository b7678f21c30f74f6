import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getSendQueueKey } from '../../constants/storageKeys';
import { zErrorCode } from '../../services/api/generated/zod.gen';

// A change to the stored shape needs a new version and a migration in readSendQueue.
const STORAGE_VERSION = 1;

const queuedMessageSchema = z.object({
  clientId: z.string(),
  recipientId: z.string(),
  queuedAt: z.string(),
  text: z.string().nullable(),
  photo: z.object({ fileKey: z.string(), width: z.number(), height: z.number() }).nullable(),
  /** Set when the server refused the message, which is then sent again only on request. */
  errorCode: zErrorCode.nullable().catch('internalError'),
});

const storedQueueSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  messages: z.array(queuedMessageSchema),
});

export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export function getRecipientIds(messages: QueuedMessage[]): string[] {
  return [...new Set(messages.map((message) => message.recipientId))];
}

export async function readSendQueue(userId: string): Promise<QueuedMessage[]> {
  const json = await AsyncStorage.getItem(getSendQueueKey(userId));
  return json === null ? [] : storedQueueSchema.parse(JSON.parse(json)).messages;
}

export function writeSendQueue(userId: string, messages: QueuedMessage[]): Promise<void> {
  const json = JSON.stringify({ version: STORAGE_VERSION, messages });
  return AsyncStorage.setItem(getSendQueueKey(userId), json);
}
