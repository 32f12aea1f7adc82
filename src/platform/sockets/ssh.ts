import { createHash } from 'crypto';
import { connect } from 'net';
import { type AnyAuthMethod, Client, type ConnectConfig } from 'ssh2';
import { DeliveryError } from '@/core/delivery/delivery-error';
import type { ServerAddress, SftpLogin } from '@/core/ports/file-servers';
import type { Session } from './session';

/** The same on every platform, though only the phone lacks WebAssembly for ChaCha20's checksum, and zlib. */
const ALGORITHMS: ConnectConfig['algorithms'] = {
  cipher: ['aes128-gcm@openssh.com', 'aes256-gcm@openssh.com', 'aes128-ctr', 'aes192-ctr', 'aes256-ctr'],
  compress: ['none'],
};

export async function readHostKey(session: Session, address: ServerAddress): Promise<string> {
  return (await shakeHands(session, address)).hostKey;
}

export async function signIn(session: Session, login: SftpLogin): Promise<Client> {
  let methods: AnyAuthMethod[] = [];
  let trust: () => void;
  const trusted = new Promise<void>((resolve) => (trust = resolve));
  const { client, hostKey } = await shakeHands(session, login, (offered, _partial, attempt) => {
    void trusted.then(() => {
      // Each refusal counts towards a lock-out, so try only what the server offers.
      const method = methods.find(({ type }) => type === 'none' || offered.includes(type));
      methods = methods.filter((other) => other !== method);
      if (method) attempt(method);
      else session.fail(refused());
    });
  });
  if (login.hostKey === null) await login.pinHostKey(hostKey);
  else if (login.hostKey !== hostKey) {
    throw new DeliveryError('host-key-changed', `The server's key is now ${hostKey}`, { hostKey });
  }
  methods = authMethods(session, login);
  client.on('change password', () => session.fail(refused('The password has expired')));
  return new Promise((resolve) => {
    client.on('ready', () => resolve(client));
    trust();
  });
}

const refused = (message = 'The server refused the sign-in') => new DeliveryError('sign-in-needed', message);

function authMethods(session: Session, { username, password, privateKey }: SftpLogin): AnyAuthMethod[] {
  const methods: AnyAuthMethod[] = [{ type: 'none', username }];
  if (privateKey) methods.push({ type: 'publickey', username, key: privateKey });
  if (!password) return methods;
  let answered = false;
  return methods.concat(
    { type: 'password', username, password },
    {
      type: 'keyboard-interactive',
      username,
      prompt(_name, _instructions, _language, prompts, answer) {
        if (answered || prompts.length > 1 || prompts[0]?.echo) {
          return session.fail(refused('The server asks for more than the password'));
        }
        answered = true;
        answer([password]);
      },
    },
  );
}

type AuthHandler = (offered: string[], partial: boolean, attempt: (method: AnyAuthMethod) => void) => void;

/** Resolves once the server has proved that it holds the key. */
function shakeHands(session: Session, { host, port }: ServerAddress, authHandler: AuthHandler = () => {}) {
  const socket = connect({ host, port }).setNoDelay(true);
  session.atEnd(() => socket.destroy());
  const client = new Client();
  let hostKey: string;
  const handshake = new Promise<{ client: Client; hostKey: string }>((resolve) => {
    client
      .on('handshake', () => resolve({ client, hostKey }))
      .on('error', (error) => session.fail(connectionError(error)))
      .on('close', () => session.fail(new DeliveryError('unreachable', 'The server closed the connection')))
      .connect({
        sock: socket,
        username: '',
        algorithms: ALGORITHMS,
        readyTimeout: 0,
        authHandler,
        // Keys are exchanged again during long connections, and the server's must stay the same.
        hostVerifier: (key: Buffer) => (hostKey ??= fingerprint(key)) === fingerprint(key),
      });
  });
  return session.expectSoon(handshake, 'No SFTP server answered on this port');
}

function fingerprint(key: Uint8Array): string {
  return `SHA256:${createHash('sha256').update(key).digest('base64').replace(/=+$/, '')}`;
}

const TOO_MANY_CONNECTIONS = 12;

function connectionError(error: Error & { level?: string; code?: unknown }): DeliveryError {
  if (error.level === 'client-authentication' || /too many authentication/i.test(error.message)) return refused();
  if (error.code === TOO_MANY_CONNECTIONS) return new DeliveryError('server-busy', error.message);
  return new DeliveryError(error.level === 'handshake' ? 'server-error' : 'unreachable', error.message);
}
