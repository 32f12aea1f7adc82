import { Buffer } from 'buffer';
import { createPrivateKey, type KeyObject } from 'crypto';
import { utils } from 'ssh2';
import { KeyError } from '@/core/ports/file-servers';

/** Several times the longest RSA key. */
const MAX_KEY_CHARACTERS = 64_000;

/** The key without its passphrase, in a form that ssh2 reads. */
export function importKey(text: string, passphrase: string): string {
  if (text.length > MAX_KEY_CHARACTERS) throw new KeyError('not-a-key');
  const key = serialize(open(tidy(text), passphrase));
  if (utils.parseKey(key) instanceof Error) throw new KeyError('unsupported-key');
  return key;
}

/** Undoes what mail programs, keyboards and one-line fields do to a pasted key. */
function tidy(text: string): string {
  const putty = text.indexOf('PuTTY-User-Key-File-');
  if (putty >= 0)
    return text
      .slice(putty)
      .split(/[\r\n]+/)
      .map((line) => line.trimStart())
      .join('\n');

  const begin = /BEGIN ((?:[A-Z]+ )?PRIVATE KEY)/.exec(text);
  const end = begin ? text.indexOf(`END ${begin[1]}`, begin.index) : -1;
  if (!begin || end < 0) {
    throw new KeyError(/PUBLIC KEY|(ssh-|ecdsa-)\S{1,40} AAAA/.test(text) ? 'public-key' : 'not-a-key');
  }
  const body = text.slice(begin.index + begin[0].length, end);
  const cipher = /DEK-Info: ([\w-]+,[\dA-F]+)/i.exec(body);
  const headers = cipher ? `Proc-Type: 4,ENCRYPTED\nDEK-Info: ${cipher[1]}\n\n` : '';
  const base64 = body.slice(cipher ? cipher.index + cipher[0].length : 0).replace(/[^\dA-Za-z+/=]/g, '');
  return armor(begin[1]!, base64, headers);
}

function armor(label: string, base64: string, headers = ''): string {
  return `-----BEGIN ${label}-----\n${headers}${base64.replace(/.{1,64}/g, '$&\n')}-----END ${label}-----\n`;
}

function open(key: string, passphrase: string): KeyObject {
  if (/^(PuTTY|-----BEGIN OPENSSH)/.test(key)) return createPrivateKey(openWithSsh2(key, passphrase));
  const encrypted = /BEGIN ENCRYPTED|4,ENCRYPTED/.test(key);
  if (encrypted && !passphrase) throw new KeyError('passphrase-needed');
  try {
    return createPrivateKey(encrypted ? { key, passphrase } : key);
  } catch {
    throw new KeyError(encrypted ? 'wrong-passphrase' : 'not-a-key');
  }
}

function openWithSsh2(key: string, passphrase: string): string {
  // PuTTY's checksum covers the passphrase, so a needless one would fail it. ssh2 would try an empty one.
  const parsed = utils.parseKey(key, /^Encryption: none$/m.test(key) ? undefined : passphrase || undefined);
  if (!parsed) throw new KeyError('not-a-key');
  if (!(parsed instanceof Error)) return parsed.getPrivatePEM();
  if (/no passphrase given/.test(parsed.message)) throw new KeyError('passphrase-needed');
  if (/bad passphrase|unable to authenticate/i.test(parsed.message)) throw new KeyError('wrong-passphrase');
  throw new KeyError(/^Unsupported/.test(parsed.message) ? 'unsupported-key' : 'not-a-key');
}

function serialize(key: KeyObject): string {
  switch (key.asymmetricKeyType) {
    case 'rsa':
      return key.export({ type: 'pkcs1', format: 'pem' }).toString();
    case 'ec':
      return key.export({ type: 'sec1', format: 'pem' }).toString();
    case 'ed25519':
      return openSshEd25519(key);
    default:
      throw new KeyError('unsupported-key');
  }
}

/** ssh2 reads Ed25519 only in OpenSSH's own container (PROTOCOL.key in its source), and cannot write a given key. */
function openSshEd25519(key: KeyObject): string {
  const { x = '', d = '' } = key.export({ format: 'jwk' });
  const [point, seed] = [Buffer.from(x, 'base64url'), Buffer.from(d, 'base64url')];
  const publicKey = fields('ssh-ed25519', point);
  const checkWords = Buffer.alloc(8);
  const padding = Buffer.from([1, 2, 3, 4, 5]);
  const privateKey = Buffer.concat([checkWords, publicKey, fields(Buffer.concat([seed, point]), ''), padding]);
  const parts = [Buffer.from('openssh-key-v1\0'), fields('none', 'none', ''), uint32(1), fields(publicKey, privateKey)];
  return armor('OPENSSH PRIVATE KEY', Buffer.concat(parts).toString('base64'));
}

function fields(...values: (string | Buffer)[]): Buffer {
  return Buffer.concat(values.flatMap((value) => [uint32(value.length), Buffer.from(value)]));
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
