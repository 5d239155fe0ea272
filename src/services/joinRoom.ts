import type { RealtimeCommand, RealtimeEvent, RealtimeRoom } from '../api';
import type { Services } from './Services';

const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;

interface RoomListener {
  onEvent: (event: RealtimeEvent) => void;
  onDisconnect: () => void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
export function computeRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/**
 * Delivers the events of `room` to `listener`, reconnecting until the returned function is called.
 * Every connection starts with a `room:joined` event; earlier events may have been missed.
 */
export function joinRoom(
  services: Pick<Services, 'apiBaseUrl' | 'createWebSocket'>,
  room: RealtimeRoom,
  listener: RoomListener,
): () => void {
  const url = `${services.apiBaseUrl.replace(/^http/, 'ws')}/v1/realtime`;
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendCommand(command: RealtimeCommand) {
    socket.send(JSON.stringify(command));
  }

  function openSocket() {
    socket = services.createWebSocket(url);
    socket.onopen = () => sendCommand({ type: 'room:join', room });
    socket.onmessage = message => handleEvent(JSON.parse(message.data));
    socket.onclose = scheduleReconnect;
    restartTimer(scheduleReconnect, HEARTBEAT_INTERVAL_MS);
  }

  function handleEvent(event: RealtimeEvent) {
    if (event.type === 'room:joined') {
      failureCount = 0;
    }
    restartTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    listener.onEvent(event);
  }

  // A socket that loses its network reports no close, so an unanswered ping counts as one.
  function sendPing() {
    sendCommand({ type: 'ping' });
    restartTimer(scheduleReconnect, HEARTBEAT_INTERVAL_MS);
  }

  function scheduleReconnect() {
    closeSocket();
    restartTimer(openSocket, computeRetryDelayMs(failureCount));
    failureCount += 1;
    listener.onDisconnect();
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  openSocket();
  return closeSocket;
}
