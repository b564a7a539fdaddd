import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP relay to loopback ports, taken in turn. It has the fault methods of `Service`. */
export class Relay {
  port = 0;
  #sockets = new Set();
  #connectionCount = 0;
  #isSuspended = false;
  #server = createServer({ noDelay: true }, socket => this.#forward(socket));

  constructor(targetPorts) {
    this.targetPorts = targetPorts;
  }

  #forward(socket) {
    this.#sockets.add(socket);
    socket.on('close', () => this.#sockets.delete(socket));
    // Each fault resets connections on purpose.
    socket.on('error', () => {});
    if (!this.#isSuspended) {
      const port =
        this.targetPorts[this.#connectionCount++ % this.targetPorts.length];
      pipeline(
        socket,
        connect({ host: '127.0.0.1', port, noDelay: true }),
        socket,
        () => socket.destroy(),
      );
    }
  }

  async start() {
    await once(this.#server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = this.#server.address().port;
  }

  async kill() {
    this.#server.close();
    this.#sockets.forEach(socket => socket.destroy());
  }

  /** A connection accepted before `resume` never gets an answer. */
  async suspend() {
    this.#isSuspended = true;
  }

  resume() {
    this.#isSuspended = false;
  }
}
