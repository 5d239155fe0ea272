/** Returns a socket that never opens, for use without a server. */
export function createIdleWebSocket(): WebSocket {
  const socket = Object.assign(new EventTarget(), { send: () => {}, close: () => {} });
  return socket as unknown as WebSocket;
}
