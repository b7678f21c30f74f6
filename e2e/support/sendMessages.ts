import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

/** Sends as the user of `http`. The socket runs in `page`, because Node 20 has no WebSocket. */
export async function sendMessages(
  page: Page,
  http: AxiosInstance,
  recipientId: string,
  texts: string[],
): Promise<void> {
  const conversationId = (await http.post('/conversations', { recipientId })).data.id;
  const options = {
    url: `${http.defaults.baseURL}/ws`,
    protocols: ['bearer', String(http.defaults.headers.Authorization).replace('Bearer ', '')],
    frames: texts.map((text) =>
      JSON.stringify({ type: 'message.send', conversationId, clientId: randomUUID(), text }),
    ),
  };
  await page.evaluate(({ url, protocols, frames }) => {
    const socket = new WebSocket(url, protocols);
    let remainingCount = frames.length;
    return new Promise<void>((resolve, reject) => {
      socket.onopen = () => frames.forEach((frame) => socket.send(frame));
      socket.onclose = ({ code }) => reject(new Error(`the socket closed with code=${code}`));
      socket.onmessage = ({ data }) => {
        const { type } = JSON.parse(data);
        if (type === 'error') {
          reject(new Error(data));
        } else if (type === 'message.ack' && --remainingCount === 0) {
          resolve();
        }
      };
    }).finally(() => socket.close());
  }, options);
}
