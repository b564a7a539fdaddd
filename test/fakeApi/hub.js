const RECORD_SEPARATOR = '\x1e';
const PING_TYPE = 6;
const CLOSE_TYPE = 7;

/** The server's side of SignalR, behind a WebSocket class for the real client. */
export function createFakeHub({ findOfficer, isReachable }) {
  const sockets = new Set();

  class FakeWebSocket {
    static OPEN = 1;
    readyState = 0;

    constructor(url, _protocols, options) {
      this.token =
        options?.headers.Authorization.replace('Bearer ', '') ??
        new URL(url).searchParams.get('access_token');
      this.officerId = findOfficer(this.token)?.id;
      Promise.resolve().then(() =>
        isReachable() && this.officerId ? this.open() : this.close(),
      );
    }

    open() {
      this.readyState = FakeWebSocket.OPEN;
      sockets.add(this);
      this.onopen();
    }

    receive(message) {
      Promise.resolve().then(() =>
        this.onmessage({ data: JSON.stringify(message) + RECORD_SEPARATOR }),
      );
    }

    /** Answers the handshake, and a ping with a ping. */
    send(text) {
      this.receive(
        JSON.parse(text.slice(0, -1)).protocol ? {} : { type: PING_TYPE },
      );
    }

    close() {
      this.readyState = 3;
      sockets.delete(this);
      this.onclose({ wasClean: false, code: 1006 });
    }
  }

  return {
    WebSocket: FakeWebSocket,
    countConnections: () => sockets.size,
    closeAll: () => sockets.forEach(socket => socket.close()),

    closeEndedSessions() {
      for (const socket of sockets) {
        if (!findOfficer(socket.token)) {
          socket.receive({ type: CLOSE_TYPE });
        }
      }
    },

    notify({ id: documentId, officerId, number, state }) {
      for (const socket of sockets) {
        if (socket.officerId === officerId) {
          socket.receive({
            type: 1,
            target: 'documentChanged',
            arguments: [{ documentId, number, state }],
          });
        }
      }
    },
  };
}
