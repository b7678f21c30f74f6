import type { ClientFrame, ServerEvent } from '../../src/services/api/generated';

type FrameOfType<Type> = Extract<ClientFrame, { type: Type }>;

/** Opens at once, records what the app sends, and lets a test play the server's side. */
export class FakeWebSocket extends EventTarget {
  static instances: FakeWebSocket[] = [];
  readonly sentFrames: ClientFrame[] = [];
  readyState = 0;

  static getOpenSocket(): FakeWebSocket {
    const socket = FakeWebSocket.instances.find(({ readyState }) => readyState === 1);
    if (!socket) {
      throw new Error('the app has no open socket');
    }
    return socket;
  }

  static getSentFrames<Type extends ClientFrame['type']>(type: Type): FrameOfType<Type>[] {
    return FakeWebSocket.instances
      .flatMap((socket) => socket.sentFrames)
      .filter((frame): frame is FrameOfType<Type> => frame.type === type);
  }

  constructor(
    readonly url: string,
    readonly protocols: string[] = [],
  ) {
    super();
    FakeWebSocket.instances.push(this);
    void Promise.resolve().then(() => {
      this.readyState = 1;
      this.dispatchEvent(new Event('open'));
    });
  }

  send(data: string): void {
    this.sentFrames.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  receiveEvent(event: ServerEvent): void {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(event) }));
  }
}
