import { randomUUID } from 'expo-crypto';

import { cacheMessage } from './messageCache';
import { getRefusalCode, MessageSender } from './MessageSender';
import {
  getRecipientIds,
  type QueuedMessage,
  readSendQueue,
  writeSendQueue,
} from './sendQueueStorage';
import type { LocalPhoto } from '../../components/photos/compressPhoto';
import type { ErrorCode } from '../../services/api/generated';
import { getServerTime } from '../../services/api/serverClock';
import type { AppServices } from '../../services/appServices';
import { Store } from '../../utils/Store';

const MINIMUM_RETRY_DELAY_MS = 1000;
export const MAXIMUM_RETRY_DELAY_MS = 30_000;

interface DeliveryState {
  attempt: { clientId: string; controller: AbortController } | null;
  retryTimer?: ReturnType<typeof setTimeout>;
  retryDelayMs: number;
}

/**
 * One account's unacknowledged messages, persisted on the device. Each recipient's messages are
 * sent one at a time in order, independently of other recipients.
 */
export class SendQueue {
  readonly messages = new Store<QueuedMessage[]>([]);
  /** Typed but unsent text. It outlives the Chat screen, but not the process. */
  readonly draftByRecipientId = new Map<string, string>();
  private readonly sender: MessageSender;
  private readonly deliveryByRecipientId = new Map<string, DeliveryState>();
  private isRunning = false;
  private lastOperation = Promise.resolve();

  constructor(
    private readonly services: AppServices,
    readonly userId: string,
  ) {
    this.sender = new MessageSender(services);
  }

  /** Returns a function that stops the queue, after which it sends and stores nothing. */
  startSending(): () => void {
    this.isRunning = true;
    this.runInOrder(async () => {
      this.messages.setValue(await readSendQueue(this.userId));
      this.resumeDelivery();
    }).catch(this.services.device.crashReporter.reportError);
    const unsubscribe = this.services.realtime.isConnected.subscribe(() => this.resumeDelivery());
    return () => {
      this.isRunning = false;
      for (const { attempt, retryTimer } of this.deliveryByRecipientId.values()) {
        attempt?.controller.abort();
        clearTimeout(retryTimer);
      }
      unsubscribe();
    };
  }

  enqueueText(recipientId: string, text: string): void {
    void this.runInOrder(async () => this.appendMessage({ recipientId, text, photo: null }));
  }

  /** Rejects if the photo cannot be stored on the device. */
  enqueuePhoto(recipientId: string, { uri, width, height }: LocalPhoto): Promise<void> {
    return this.runInOrder(async () => {
      const fileKey = await this.services.device.files.persistFile(uri);
      this.appendMessage({ recipientId, text: null, photo: { fileKey, width, height } });
    });
  }

  retryMessage(clientId: string): void {
    this.setErrorCode(clientId, null);
  }

  deleteMessage({ clientId, recipientId, photo }: QueuedMessage): void {
    const { files, crashReporter } = this.services.device;
    const { attempt } = this.getDeliveryState(recipientId);
    if (attempt?.clientId === clientId) {
      attempt.controller.abort();
    }
    this.setMessages(this.messages.getValue().filter((message) => message.clientId !== clientId));
    if (photo) {
      files.deletePersistedFile(photo.fileKey).catch(crashReporter.reportError);
    }
  }

  /** Keeps a new message behind the restored ones and behind a photo that is being copied. */
  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }

  private appendMessage(content: Pick<QueuedMessage, 'recipientId' | 'text' | 'photo'>): void {
    const queuedAt = new Date(getServerTime()).toISOString();
    const message = { ...content, clientId: randomUUID(), queuedAt, errorCode: null };
    this.setMessages([...this.messages.getValue(), message]);
  }

  private setErrorCode(clientId: string, errorCode: ErrorCode | null): void {
    this.setMessages(
      this.messages
        .getValue()
        .map((message) => (message.clientId === clientId ? { ...message, errorCode } : message)),
    );
  }

  private setMessages(messages: QueuedMessage[]): void {
    if (this.isRunning) {
      this.messages.setValue(messages);
      writeSendQueue(this.userId, messages).catch(this.services.device.crashReporter.reportError);
      this.resumeDelivery();
    }
  }

  private getDeliveryState(recipientId: string): DeliveryState {
    let delivery = this.deliveryByRecipientId.get(recipientId);
    if (!delivery) {
      delivery = { attempt: null, retryDelayMs: MINIMUM_RETRY_DELAY_MS };
      this.deliveryByRecipientId.set(recipientId, delivery);
    }
    return delivery;
  }

  private resumeDelivery(): void {
    for (const recipientId of getRecipientIds(this.messages.getValue())) {
      this.sendNextMessage(recipientId);
    }
  }

  private sendNextMessage(recipientId: string): void {
    const { attempt, retryTimer } = this.getDeliveryState(recipientId);
    const message = this.messages
      .getValue()
      .find((candidate) => candidate.recipientId === recipientId && candidate.errorCode === null);
    const isConnected = this.services.realtime.isConnected.getValue();
    if (message && isConnected && this.isRunning && !attempt) {
      clearTimeout(retryTimer);
      void this.attemptDelivery(message);
    }
  }

  private async attemptDelivery(message: QueuedMessage): Promise<void> {
    const delivery = this.getDeliveryState(message.recipientId);
    const controller = new AbortController();
    delivery.attempt = { clientId: message.clientId, controller };
    const [result] = await Promise.allSettled([
      this.sender.sendMessage(message, controller.signal),
    ]);
    delivery.attempt = null;
    if (!this.isRunning) {
      return;
    }
    if (result.status === 'rejected') {
      this.handleFailure(message, result.reason);
      return;
    }
    delivery.retryDelayMs = MINIMUM_RETRY_DELAY_MS;
    cacheMessage(this.services.queryClient, message.recipientId, result.value);
    this.deleteMessage(message);
  }

  private handleFailure({ clientId, recipientId }: QueuedMessage, error: unknown): void {
    const refusalCode = getRefusalCode(error);
    if (refusalCode) {
      this.setErrorCode(clientId, refusalCode);
    } else {
      const delivery = this.getDeliveryState(recipientId);
      delivery.retryTimer = setTimeout(
        () => this.sendNextMessage(recipientId),
        delivery.retryDelayMs,
      );
      delivery.retryDelayMs = Math.min(delivery.retryDelayMs * 2, MAXIMUM_RETRY_DELAY_MS);
    }
  }
}
