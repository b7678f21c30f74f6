import type { ErrorCode, MessageItem, MessageSendFrame } from '../../services/api/generated';
import type { RealtimeClient } from '../../services/realtime/RealtimeClient';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** `code` is null if the server gave no answer, so the message may or may not be stored. */
export class FrameError extends Error {
  constructor(readonly code: ErrorCode | null) {
    super(`message.send was not acknowledged: code=${code}`);
  }
}

/** Sends the frame and resolves to the stored message, or rejects with a FrameError. */
export async function requestAcknowledgement(
  realtime: RealtimeClient,
  frame: MessageSendFrame,
): Promise<MessageItem> {
  const cleanups: (() => void)[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const rejectUnanswered = (): void => reject(new FrameError(null));
      const timer = setTimeout(rejectUnanswered, ACKNOWLEDGEMENT_TIMEOUT_MS);
      cleanups.push(
        () => clearTimeout(timer),
        realtime.isConnected.subscribe(rejectUnanswered),
        realtime.addListener('message.ack', ({ clientId, message }) => {
          if (clientId === frame.clientId) {
            resolve(message);
          }
        }),
        realtime.addListener('error', ({ clientId, code }) => {
          if (clientId === frame.clientId) {
            reject(new FrameError(code));
          }
        }),
      );
      realtime.sendFrame(frame);
    });
  } finally {
    cleanups.forEach((cleanUp) => cleanUp());
  }
}
