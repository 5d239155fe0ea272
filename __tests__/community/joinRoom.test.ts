import {
  computeRetryDelayMs,
  HEARTBEAT_INTERVAL_MS,
  joinRoom,
  MAX_RETRY_DELAY_MS,
} from '../../src/services/joinRoom';
import { FakeRealtimeServer } from './FakeRealtimeServer';

function joinTestRoom() {
  const server = new FakeRealtimeServer();
  const listener = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const services = { apiBaseUrl: 'https://api.test', createWebSocket: server.createWebSocket };
  return { server, listener, leaveRoom: joinRoom(services, 'cluster:42', listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('connects over wss when the API uses https', () => {
  const { server } = joinTestRoom();

  expect(server.socket.url).toBe('wss://api.test/v1/realtime');
});

it('joins the room again after a disconnection', () => {
  const { server } = joinTestRoom();
  server.acceptConnection();

  server.socket.close();
  jest.advanceTimersToNextTimer();
  server.acceptConnection();

  expect(server.sockets[1].commands).toEqual([{ type: 'room:join', room: 'cluster:42' }]);
});

it.each([
  [0, 1000],
  [3, 8000],
  [2000, MAX_RETRY_DELAY_MS],
])('after %i failures, waits between half and all of %i ms', (failureCount, maxDelayMs) => {
  const delayMs = computeRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it('resets the backoff once the room is joined', () => {
  const { server } = joinTestRoom();
  for (let failureCount = 0; failureCount < 4; failureCount++) {
    server.socket.close();
    jest.advanceTimersToNextTimer();
  }
  server.acceptConnection();

  server.socket.close();
  jest.advanceTimersByTime(1000);

  expect(server.socket.isClosed).toBe(false);
});

it('abandons a connection that never opens', () => {
  const { server } = joinTestRoom();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(server.sockets[0].isClosed).toBe(true);
});

it('reports a disconnection when a ping is not answered', () => {
  const { server, listener } = joinTestRoom();
  server.acceptConnection();

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

it('keeps a connection that answers a ping', () => {
  const { server, listener } = joinTestRoom();
  server.acceptConnection();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  server.sendEvent({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

it('does not reconnect after the room is left', () => {
  const { server, leaveRoom } = joinTestRoom();
  server.socket.close();

  leaveRoom();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(server.sockets).toHaveLength(1);
});
