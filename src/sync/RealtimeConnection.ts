import { getRetryDelay } from './timing';
import type { RealtimeEvent, SyncDependencies } from './types';

const INVALID_TOKEN_CLOSE_CODE = 4401;

interface RealtimeHandlers {
  /** Events may have been missed before this call. */
  onReady(): void;
  onEvent(event: RealtimeEvent): void;
}

function parseMessage(data: unknown): RealtimeEvent | { name: 'ready' } | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** The WebSocket that announces changes. It reconnects by itself until it is closed. */
export class RealtimeConnection {
  private socket: WebSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly dependencies: Pick<SyncDependencies, 'api' | 'WebSocket'>,
    private readonly handlers: RealtimeHandlers,
  ) {}

  /** Replaces the current socket, if there is one. */
  open(): void {
    this.close();
    const { api, WebSocket: Socket = WebSocket } = this.dependencies;
    const socket = new Socket(`${api.baseUrl.replace(/^http/, 'ws')}/ws`);
    let accessToken = '';
    this.socket = socket;
    socket.onopen = () => {
      accessToken = api.tokens?.getAccessToken() ?? '';
      socket.send(JSON.stringify({ access_token: accessToken }));
    };
    socket.onmessage = ({ data }) => {
      const message = this.socket === socket ? parseMessage(data) : null;
      if (message?.name === 'ready') {
        this.failureCount = 0;
        this.handlers.onReady();
      } else if (message) {
        this.handlers.onEvent(message);
      }
    };
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = async ({ code }) => {
      if (this.socket === socket && code === INVALID_TOKEN_CLOSE_CODE) {
        // After a failed refresh, the next connection is refused and refreshes again.
        await api.tokens?.refreshAccessToken(accessToken).catch(() => undefined);
      }
      if (this.socket === socket) {
        this.failureCount += 1;
        this.reconnectTimer = setTimeout(() => this.open(), getRetryDelay(this.failureCount));
      }
    };
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.reconnectTimer);
    socket?.close();
  }
}
