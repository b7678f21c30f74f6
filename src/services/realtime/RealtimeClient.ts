import ReconnectingWebSocket from 'partysocket/ws';

import { Store } from '../../utils/Store';
import type { ClientFrame, ServerEvent } from '../api/generated';
import type { Session } from '../api/Session';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type EventType = ServerEvent['type'];
export type EventOfType<Type extends EventType> = Extract<ServerEvent, { type: Type }>;

/** The app's one WebSocket. It reconnects with backoff and restores its subscriptions. */
export class RealtimeClient {
  readonly isConnected = new Store(false);
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private readonly subscriberCountByWorkId = new Map<string, number>();
  private socket: ReconnectingWebSocket | null = null;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private isAwaitingPong = false;

  constructor(
    private readonly apiUrl: string,
    private readonly session: Session,
  ) {}

  openConnection(): void {
    let accessToken: string | null = null;
    const getProtocols = async (): Promise<string[] | null> => {
      accessToken = await this.session.getAccessToken();
      return accessToken ? ['bearer', accessToken] : null;
    };
    const socket = new ReconnectingWebSocket(
      `${this.apiUrl.replace(/^http/, 'ws')}/ws`,
      getProtocols,
      {
        // Chat has its own persisted queue.
        maxEnqueuedMessages: 0,
        // The jitter spreads out the clients of a restarted server.
        minReconnectionDelay: 500 + Math.random() * 1000,
        maxReconnectionDelay: 15_000,
        reconnectionDelayGrowFactor: 2,
        connectionTimeout: 10_000,
      },
    );
    socket.addEventListener('open', () => this.handleOpen(socket));
    socket.addEventListener('message', ({ data }) => this.handleEvent(JSON.parse(data)));
    socket.addEventListener('close', ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE && accessToken) {
        this.session.discardAccessToken(accessToken);
      }
      // A socket that was already closing at closeConnection() reports after its successor opens.
      if (socket === this.socket) {
        this.handleClose();
      }
    });
    this.socket = socket;
  }

  closeConnection(): void {
    this.socket?.close();
    this.socket = null;
    this.handleClose();
  }

  /** Drops the frame while disconnected. */
  sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  addListener<Type extends EventType>(
    type: Type,
    listener: (event: EventOfType<Type>) => void,
  ): () => void {
    const filteredListener = (event: ServerEvent): void => {
      if (event.type === type) {
        listener(event as EventOfType<Type>);
      }
    };
    this.listeners.add(filteredListener);
    return () => this.listeners.delete(filteredListener);
  }

  subscribeToWork(workId: string): () => void {
    const counts = this.subscriberCountByWorkId;
    counts.set(workId, (counts.get(workId) ?? 0) + 1);
    if (counts.get(workId) === 1) {
      this.sendFrame({ type: 'work.subscribe', workId });
    }
    return () => {
      counts.set(workId, (counts.get(workId) ?? 1) - 1);
      if (counts.get(workId) === 0) {
        counts.delete(workId);
        this.sendFrame({ type: 'work.unsubscribe', workId });
      }
    };
  }

  private handleOpen(socket: ReconnectingWebSocket): void {
    for (const workId of this.subscriberCountByWorkId.keys()) {
      this.sendFrame({ type: 'work.subscribe', workId });
    }
    this.isAwaitingPong = false;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(socket), HEARTBEAT_INTERVAL_MS);
    this.isConnected.setValue(true);
  }

  private checkHeartbeat(socket: ReconnectingWebSocket): void {
    if (this.isAwaitingPong) {
      socket.reconnect();
    } else {
      this.isAwaitingPong = true;
      this.sendFrame({ type: 'ping' });
    }
  }

  private handleEvent(event: ServerEvent): void {
    this.isAwaitingPong = false;
    this.listeners.forEach((listener) => listener(event));
  }

  private handleClose(): void {
    clearInterval(this.heartbeatTimer);
    this.isConnected.setValue(false);
  }
}
