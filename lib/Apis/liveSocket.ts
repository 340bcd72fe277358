import type {LiveMessage, SubscribeMessage} from '../../types/ApiSchema';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

interface LiveSocketOptions {
  apiUrl: string;
  /** Returns null for a visitor. */
  getAccessToken(): string | null;
  refreshAccessToken(): Promise<unknown>;
  onMessage(message: LiveMessage): void;
}

/** Doubles the delay after each failure. Jitter spreads clients out after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a connection to `/live` open until the returned function is called. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartTimer(onTimeout: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    restartTimer(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function connectSocket(): void {
    let isAccepted = false;
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);

    socket.onopen = () => {
      const message: SubscribeMessage = {accessToken: options.getAccessToken()};
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({data}) => {
      isAccepted = true;
      failureCount = 0;
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      options.onMessage(JSON.parse(data));
    };
    socket.onclose = ({code}) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) {
        scheduleReconnect();
      } else if (isAccepted) {
        // The session has ended, so no token of it can connect again.
        closeSocket();
      } else {
        // After a failed refresh, the next refusal starts another.
        options.refreshAccessToken().catch(() => undefined);
        scheduleReconnect();
      }
    };
  }

  connectSocket();
  return closeSocket;
}
