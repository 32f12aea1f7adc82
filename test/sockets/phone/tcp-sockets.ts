import type { EventEmitter } from 'node:events';
import { connect, type Socket } from 'node:net';

/**
 * The native half of react-native-tcp-socket, after its Android source (TcpSocketModule, TcpSocketClient), which is
 * the harsher of the two. Android never reports a failed read, which only the queue's watchdog ends; here it is
 * reported as on iOS.
 */
export function createTcpSockets(events: EventEmitter, crash: (error: Error) => void) {
  const sockets = new Map<number, Socket>();
  const emit = (name: string, id: number, fields = {}) => setImmediate(() => events.emit(name, { id, ...fields }));

  /** An unknown id throws on a native thread, which ends the app. */
  const withSocket =
    (use: (socket: Socket, id: number, ...rest) => void) =>
    (id: number, ...rest) => {
      const socket = sockets.get(id);
      if (socket) use(socket, id, ...rest);
      else crash(new Error(`No socket with id ${id}`));
    };

  /** Both `end` and `destroy` close at once, whatever is still to be written. */
  const close = withSocket((socket, id) => {
    if (socket.destroyed) return;
    socket.destroy();
    emit('close', id, { hadError: false });
  });

  /** The reading thread starts before the connection is reported, so a server's greeting can come first. */
  const timing = { connectLagMs: 0 };

  return {
    timing,
    connect(id: number, host: string, port: number) {
      // On a worker thread, so the id is not known at once.
      setImmediate(() => {
        const socket = connect({ host, port, allowHalfOpen: true });
        sockets.set(id, socket);
        socket.on('connect', () => {
          const connection = { remoteAddress: socket.remoteAddress };
          if (timing.connectLagMs) setTimeout(emit, timing.connectLagMs, 'connect', id, { connection });
          else emit('connect', id, { connection });
        });
        socket.on('data', (bytes: Buffer) => {
          for (let start = 0; start < bytes.length; start += 16_384) {
            emit('data', id, { data: bytes.toString('base64', start, start + 16_384) });
          }
        });
        socket.on('end', () => emit('end', id));
        socket.on('error', (error) => emit('error', id, { error: error.message }));
      });
    },
    write: withSocket((socket, id, base64: string, msgId: number) =>
      setImmediate(() =>
        socket.write(base64, 'base64', (error) => emit('written', id, { msgId, err: error?.message })),
      ),
    ),
    setNoDelay: withSocket((socket, _id, noDelay: boolean) => socket.setNoDelay(noDelay)),
    end: close,
    destroy: close,
  };
}
