import type { RealtimeCommand, RealtimeEvent } from '../../src/api';

class FakeSocket {
  readonly commands: RealtimeCommand[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {}

  send(data: string) {
    this.commands.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}

/** The server's side of the sockets that `createWebSocket` returns. Methods act on the newest. */
export class FakeRealtimeServer {
  readonly sockets: FakeSocket[] = [];

  readonly createWebSocket = (url: string): WebSocket => {
    this.sockets.push(new FakeSocket(url));
    return this.socket as unknown as WebSocket;
  };

  get socket(): FakeSocket {
    return this.sockets[this.sockets.length - 1];
  }

  acceptConnection() {
    this.socket.onopen?.();
    this.sendEvent({ type: 'room:joined' });
  }

  sendEvent(event: RealtimeEvent) {
    this.socket.onmessage?.({ data: JSON.stringify(event) });
  }
}
