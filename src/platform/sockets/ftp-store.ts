import { type Client, FTPError } from 'basic-ftp';
import { parseEpsvResponse, parsePasvResponse } from 'basic-ftp/dist/transfer';
import { connect, type Socket } from 'net';
import { DeliveryError } from '@/core/delivery/delivery-error';
import { ftpError } from './ftp-errors';
import { readBlock, type Transfer } from './remote-folder';
import type { Session } from './session';

const BLOCK_BYTES = 128 * 1024;
const NO_DATA_CONNECTION = "The server's passive ports cannot be reached";

/**
 * Sends a file over a passive data connection. The library's own upload cannot restart at an offset, and drops the
 * control connection when the server closes the data connection, before the reply says that the disk is full.
 */
export async function store(session: Session, client: Client, name: string, transfer: Transfer): Promise<void> {
  const socket = await openDataConnection(session, client);
  let sending: Promise<boolean> | undefined;
  try {
    if (transfer.resumeAt) await client.send(`REST ${transfer.resumeAt}`);
    await client.ftp.handle(`STOR ${await client.protectWhitespace(name)}`, (reply, task) => {
      if (reply instanceof Error) task.reject(reply);
      else if (reply.code >= 200) task.resolve(reply);
      else (sending ??= send(socket, transfer)).catch(session.fail);
    });
  } catch (error) {
    // ProFTPD words its lasting refusal to restart as a passing fault.
    const refusesRestart = transfer.resumeAt && !sending && error instanceof FTPError && error.code === 451;
    throw refusesRestart ? new DeliveryError('no-permission', error.message) : ftpError(error);
  } finally {
    socket.destroy();
    await sending;
  }
  // To the server, a data connection that closes early looks like the end of the file.
  if (!(await sending)) throw new DeliveryError('unreachable', 'The data connection broke');
}

/** False if the connection broke. The server's reply then tells why. */
async function send(socket: Socket, { file, resumeAt, onSolid, onProgress }: Transfer): Promise<boolean> {
  // FTP writes in order, so whatever arrives has no holes.
  await onSolid(file.size);
  for (let position = resumeAt ?? 0; position < file.size;) {
    const block = await readBlock(file, position, BLOCK_BYTES);
    if (await new Promise((resolve) => socket.write(block, resolve))) return false;
    onProgress((position += block.length));
  }
  socket.end();
  return true;
}

/** Always dials the control connection's address: behind NAT, the one that PASV names is private. */
async function openDataConnection(session: Session, client: Client): Promise<Socket> {
  const port = await passivePort(client).catch((error: unknown) => Promise.reject(ftpError(error, 'server-error')));
  const socket = connect({ host: client.ftp.socket.remoteAddress, port });
  session.atEnd(() => socket.destroy());
  const connected = new Promise<Socket>((resolve, reject) => {
    socket.on('connect', () => resolve(socket));
    socket.on('error', () => reject(new DeliveryError('unreachable', NO_DATA_CONNECTION)));
  });
  return session.expectSoon(connected, NO_DATA_CONNECTION);
}

async function passivePort(client: Client): Promise<number> {
  const extended = await client.sendIgnoringError('EPSV');
  if (extended.code < 400) return parseEpsvResponse(extended.message);
  return parsePasvResponse((await client.send('PASV')).message).port;
}
