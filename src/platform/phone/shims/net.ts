import { EventEmitter } from 'events';
import TcpSocket from 'react-native-tcp-socket';
import { Buffer } from './buffer';

/** The native module has no default, and on Android a pending connect holds one of its two threads. */
const CONNECT_TIMEOUT_MS = 15_000;

interface Address {
  host: string;
  port: number;
}

type OnWritten = (error?: Error) => void;

const view = (bytes: Uint8Array) => Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);

/**
 * What ssh2, basic-ftp and the FTP data connection use of Node's `net.Socket`, and the only user of tcp-socket.
 * It makes no native call for a socket that is not connected, because on Android that throws on a native thread.
 */
export class Socket extends EventEmitter {
  connecting = false;
  writable = true;
  remoteAddress?: string;
  /** ssh2 writes only while this says that the other side has not ended. */
  readonly _readableState = { ended: false };
  private connected?: TcpSocket.Socket;
  private destroyed = false;
  private encoding?: string;
  private heldBack: Uint8Array[] | null = null;
  private readonly pendingWrites = new Set<OnWritten>();

  connect({ host, port }: Address, onConnect?: () => void): this {
    if (onConnect) this.once('connect', onConnect);
    this.connecting = true;
    const native = new TcpSocket.Socket();
    // Android starts reading before it reports the connection, and an answer to an early greeting could not be sent.
    const early: Uint8Array[] = [];
    native.on('data', (bytes) =>
      this.connecting ? early.push(bytes as Uint8Array) : this.receive(bytes as Uint8Array),
    );
    // The module reports errors as strings, and has closed the socket by then.
    native.on('error', (message) => this.closed(new Error(String(message))));
    native.on('close', () => this.closed());
    native.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
      if (this.destroyed) return void native.destroy();
      this.connected = native.setNoDelay(true);
      this.connecting = false;
      this.remoteAddress = native.remoteAddress;
      this.emit('connect');
      for (const bytes of early) this.receive(bytes);
    });
    return this;
  }

  write(bytes: Uint8Array, onWritten?: OnWritten): boolean {
    if (!this.connected || !this.writable) {
      onWritten?.(new Error('The socket is closed'));
      return false;
    }
    const settle: OnWritten = (error) => {
      if (!this.pendingWrites.delete(settle)) return;
      onWritten?.(error);
      this.endWhenWritten();
    };
    this.pendingWrites.add(settle);
    // As React Native's Buffer, the bytes are turned into base64 natively.
    return this.connected.write(view(bytes), undefined, settle);
  }

  end(): this {
    if (!this.writable) return this;
    this.writable = false;
    this.endWhenWritten();
    return this;
  }

  destroy(): this {
    this.connected?.destroy();
    this.closed();
    return this;
  }

  pause(): this {
    this.heldBack ??= [];
    return this;
  }

  resume(): this {
    const chunks = this.heldBack ?? [];
    this.heldBack = null;
    for (const chunk of chunks) this.receive(chunk);
    return this;
  }

  setEncoding(encoding: string): this {
    this.encoding = encoding;
    return this;
  }

  // Every connection sends without delay, and the queue watches for stalls.
  setNoDelay = (): this => this;
  setKeepAlive = (): this => this;
  setTimeout = (): this => this;

  /** On Android the native `end` drops what is not yet written. */
  private endWhenWritten(): void {
    if (!this.writable && this.pendingWrites.size === 0) this.connected?.end();
  }

  private receive(bytes: Uint8Array): void {
    if (this.heldBack) this.heldBack.push(bytes);
    else if (!this.destroyed) this.emit('data', this.encoding ? view(bytes).toString(this.encoding) : view(bytes));
  }

  private closed(error?: Error): void {
    if (this.destroyed) return;
    this.destroyed = this._readableState.ended = true;
    this.writable = this.connecting = false;
    this.connected = undefined;
    for (const settle of this.pendingWrites) settle(error ?? new Error('The socket closed'));
    if (error) this.emit('error', error);
    this.emit('close', error !== undefined);
  }
}

export const connect = (address: Address): Socket => new Socket().connect(address);
