import { Buffer } from 'buffer';
import * as crypto from 'crypto';
import { ensure, ensureEqual, type Contract } from '@/core/ports/contracts/contract';

const hex = (digits: string) => Buffer.from(digits, 'hex');
const joined = (...parts: Uint8Array[]) => Buffer.concat(parts).toString('hex');

interface Party {
  generateKeys(): Buffer;
  computeSecret(theirs: Buffer): Buffer;
}

function agree(one: Party, other: Party): void {
  const [ones, others] = [one.generateKeys(), other.generateKeys()];
  ensureEqual(joined(one.computeSecret(others)), joined(other.computeSecret(ones)));
}

function signAndVerify(hash: string | null, keys: Record<'privateKey' | 'publicKey', crypto.KeyLike>): void {
  const signature = crypto.sign(hash, hex('01'), keys.privateKey);
  ensure(crypto.verify(hash, hex('01'), keys.publicKey, signature), 'A true signature was refused');
  ensure(!crypto.verify(hash, hex('02'), keys.publicKey, signature), 'A false signature was accepted');
}

/** The forms in which ssh2 hands over its keys. */
const asPem = <const Type>(type: Type) =>
  ({ publicKeyEncoding: { type: 'spki', format: 'pem' }, privateKeyEncoding: { type, format: 'pem' } }) as const;

/** What SFTP needs of the platform's cryptography. The answers are those of NIST SP 800-38A, the GCM paper and RFC 4231. */
export const cipherContract: Contract = {
  async 'lists what SSH asks for'() {
    const offered = [...crypto.getCiphers(), ...crypto.getHashes()];
    const needed = ['aes-128-gcm', 'aes-256-gcm', 'aes-128-ctr', 'aes-256-ctr', 'sha256', 'sha512'];
    ensureEqual(
      needed.filter((name) => !offered.includes(name)),
      [],
    );
  },

  async 'encrypts with AES-CTR and AES-GCM'() {
    const [key, counter] = [hex('2b7e151628aed2a6abf7158809cf4f3c'), hex('f0f1f2f3f4f5f6f7f8f9fafbfcfdfeff')];
    const ctr = crypto.createCipheriv('aes-128-ctr', key, counter);
    ensureEqual(joined(ctr.update(hex('6bc1bee22e409f96e93d7e117393172a'))), '874d6191b620e3261bef6864990db6ce');
    const gcm = crypto.createCipheriv('aes-128-gcm', Buffer.alloc(16), Buffer.alloc(12));
    ensureEqual(
      joined(gcm.update(Buffer.alloc(16)), gcm.final(), gcm.getAuthTag()),
      '0388dace60b6a392f328c2b971b2fe78ab6e47d42cec13bdf53a67b21257bddf',
    );
  },

  async 'computes HMAC-SHA-256'() {
    const digest = crypto.createHmac('sha256', 'Jefe').update('what do ya want for nothing?').digest();
    ensureEqual(joined(digest), '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843');
  },

  async 'agrees on a secret over Curve25519'() {
    const [one, other] = [crypto.generateKeyPairSync('x25519'), crypto.generateKeyPairSync('x25519')];
    ensureEqual(
      joined(crypto.diffieHellman({ privateKey: one.privateKey, publicKey: other.publicKey })),
      joined(crypto.diffieHellman({ privateKey: other.privateKey, publicKey: one.publicKey })),
    );
  },

  async 'agrees on a secret over P-256 and by Diffie-Hellman'() {
    agree(crypto.createECDH('prime256v1'), crypto.createECDH('prime256v1'));
    agree(crypto.createDiffieHellmanGroup('modp14'), crypto.createDiffieHellmanGroup('modp14'));
  },

  async 'accepts a true Ed25519 signature and no other'() {
    signAndVerify(null, crypto.generateKeyPairSync('ed25519'));
  },

  async 'accepts a true ECDSA signature and no other'() {
    signAndVerify('sha256', crypto.generateKeyPairSync('ec', { namedCurve: 'prime256v1', ...asPem('sec1') }));
  },

  async 'accepts a true RSA signature and no other'() {
    signAndVerify('sha512', crypto.generateKeyPairSync('rsa', { modulusLength: 2048, ...asPem('pkcs1') }));
  },
};
