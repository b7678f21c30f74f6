import { CanceledError } from 'axios';

import { FrameError, requestAcknowledgement } from './requestAcknowledgement';
import type { QueuedMessage } from './sendQueueStorage';
import { getErrorCode, isTransientError } from '../../services/api/errors';
import { type ErrorCode, type MessageItem, openConversation } from '../../services/api/generated';
import { getConversationOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { uploadImage } from '../../services/api/uploadImage';
import type { AppServices } from '../../services/appServices';

const RETRYABLE_CODES: (ErrorCode | null)[] = ['serviceUnavailable', 'unauthenticated'];

/** Returns why a message was refused, or null if sending it again may succeed. */
export function getRefusalCode(error: unknown): ErrorCode | null {
  const code = error instanceof FrameError ? error.code : getErrorCode(error);
  if (code === undefined) {
    return isTransientError(error) ? null : 'internalError';
  }
  return RETRYABLE_CODES.includes(code) ? null : code;
}

/** Makes one delivery attempt: opens the conversation, uploads the photo and sends the frame. */
export class MessageSender {
  // An automatic retry reuses the upload. A manual one has a new key object and uploads again.
  private readonly imagePathByMessage = new WeakMap<QueuedMessage, string>();

  constructor(private readonly services: AppServices) {}

  async sendMessage(message: QueuedMessage, signal: AbortSignal): Promise<MessageItem> {
    const conversationId = await this.getConversationId(message.recipientId, signal);
    await this.uploadPhoto(message, signal);
    if (signal.aborted) {
      throw new CanceledError(`clientId=${message.clientId} was cancelled before it was sent`);
    }
    return requestAcknowledgement(this.services.realtime, {
      type: 'message.send',
      conversationId,
      clientId: message.clientId,
      text: message.text,
      imagePath: this.imagePathByMessage.get(message),
    });
  }

  private async getConversationId(recipientId: string, signal: AbortSignal): Promise<string> {
    const { queryKey } = getConversationOptions({ path: { id: recipientId } });
    const cachedId = this.services.queryClient.getQueryData(queryKey)?.id;
    return cachedId ?? (await openConversation({ body: { recipientId }, signal })).data.id;
  }

  private async uploadPhoto(message: QueuedMessage, signal: AbortSignal): Promise<void> {
    if (message.photo && !this.imagePathByMessage.has(message)) {
      const { files } = this.services.device;
      const uri = files.getPersistedFileUri(message.photo.fileKey);
      const image = await uploadImage(files, uri, 'chat', { signal });
      this.imagePathByMessage.set(message, image.path);
    }
  }
}
