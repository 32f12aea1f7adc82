import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';

/** What has crossed a link, in both directions. A turn is a change of direction, so one step of a protocol. */
export interface Traffic {
  bytes: number;
  turns: number;
}

type Edit = (chunk: Buffer) => Buffer | Promise<Buffer>;

/** The network between the app and servers on loopback: a TCP proxy that can be slow, and can be cut. */
export class Link {
  traffic: Traffic = { bytes: 0, turns: 0 };
  private limit: Partial<Traffic> = {};
  private down = false;
  private lastDirection = '';
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();

  constructor(private readonly roundTripMs = 0) {}

  /** Resolves to a port that leads to `port`. All ports of a link share its traffic and its fate. */
  async forward(port: number, edits: { request?: Edit; reply?: Edit } = {}): Promise<number> {
    const options = { allowHalfOpen: true, noDelay: true };
    const server = createServer(options, (client) => {
      const upstream = connect({ ...options, host: '127.0.0.1', port });
      this.carry(client, upstream, 'request', edits.request);
      this.carry(upstream, client, 'reply', edits.reply);
      if (this.down) this.cut();
    });
    this.servers.push(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return (server.address() as AddressInfo).port;
  }

  /** Brings the link up and counts from zero. It goes down again where the traffic would pass `limit`. */
  restore(limit: Partial<Traffic> = {}): void {
    this.traffic = { bytes: 0, turns: 0 };
    this.lastDirection = '';
    this.limit = limit;
    this.down = false;
  }

  /** Drops every connection, and all new ones until `restore`. */
  cut(): void {
    this.down = true;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Afterwards its ports refuse connections. */
  async close(): Promise<void> {
    this.cut();
    await Promise.all(this.servers.splice(0).map((server) => once(server.close(), 'close')));
  }

  private carry(from: Socket, to: Socket, direction: string, edit: Edit = (chunk) => chunk): void {
    let inOrder: Promise<unknown> = Promise.resolve();
    const later = (step: () => unknown) => {
      const arrival = this.roundTripMs > 0 && new Promise((resolve) => setTimeout(resolve, this.roundTripMs / 2));
      inOrder = inOrder.then(() => arrival).then(step);
    };
    this.sockets.add(from);
    from.on('data', (chunk: Buffer) => later(async () => this.pass(await edit(chunk), to, direction)));
    from.on('end', () => later(() => to.end()));
    from.on('error', () => later(() => to.destroy()));
    from.on('close', () => this.sockets.delete(from));
  }

  private pass(chunk: Buffer, to: Socket, direction: string): void {
    if (!to.writable) return;
    if (direction !== this.lastDirection) this.traffic.turns++;
    this.lastDirection = direction;
    const { bytes = Infinity, turns = Infinity } = this.limit;
    const allowed = this.traffic.turns > turns ? 0 : Math.min(chunk.length, bytes - this.traffic.bytes);
    this.traffic.bytes += allowed;
    if (allowed > 0) to.write(chunk.subarray(0, allowed));
    if (allowed < chunk.length) this.cut();
  }
}
