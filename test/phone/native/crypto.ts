import crypto from 'node:crypto';
import type { AppProcess } from '../device/app-process';
import { inert } from './react-native';

const FORMATS = ['der', 'pem'];
const ENCODINGS = ['pkcs1', 'pkcs8', 'spki', 'sec1'];
const PUBLIC = 1;

/** Nitro takes only an ArrayBuffer where one is declared, never a view. */
function bytesOf(data: ArrayBuffer | string) {
  if (typeof data !== 'string' && !(data instanceof ArrayBuffer)) throw new Error('The value is not an ArrayBuffer');
  return Buffer.from(data);
}
const result = (bytes: Uint8Array | string) => new Uint8Array(Buffer.from(bytes)).buffer;

const digester = (create: string, start: (...args) => crypto.Hash) => {
  let hash: crypto.Hash;
  return {
    [create]: (...args) => void (hash = start(...args)),
    update: (data) => void hash.update(bytesOf(data)),
    digest: () => result(hash.digest()),
  };
};

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  const cipher = crypto[isCipher ? 'createCipheriv' : 'createDecipheriv'](cipherType, bytesOf(cipherKey), bytesOf(iv));
  return {
    update: (data) => result(cipher.update(bytesOf(data))),
    final: () => result(cipher.final()),
    setAAD: (data) => Boolean(cipher.setAAD(bytesOf(data))),
    setAutoPadding: (pads) => Boolean(cipher.setAutoPadding(pads)),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(bytesOf(tag))),
    getAuthTag: () => result(cipher.getAuthTag()),
  };
}

class KeyObjectHandle {
  key: crypto.KeyObject;
  init(kind, data, format, encoding, passphrase) {
    // Without a format, the library tries DER in its usual encoding.
    const type = ENCODINGS[encoding] ?? (kind === PUBLIC ? 'spki' : 'pkcs8');
    const input = {
      key: bytesOf(data),
      format: FORMATS[format ?? 0],
      type,
      passphrase: passphrase && bytesOf(passphrase),
    };
    return Boolean((this.key = kind === PUBLIC ? crypto.createPublicKey(input) : crypto.createPrivateKey(input)));
  }
  getAsymmetricKeyType() {
    return this.key.asymmetricKeyType;
  }
  exportJwk() {
    return this.key.export({ format: 'jwk' });
  }
  /** Without a format, a key of these curves is its 32 raw bytes. */
  exportKey(format, encoding) {
    const type = ENCODINGS[encoding] ?? (this.key.type === 'public' ? 'spki' : 'pkcs8');
    const exported = this.key.export({ format: FORMATS[format ?? 0], type });
    return result(format === undefined ? exported.subarray(-32) : exported);
  }
}

function keyPair(generate: (option) => crypto.KeyPairKeyObjectResult) {
  let option, pair;
  const choose = (chosen) => void (option = chosen);
  return {
    ...inert('setPublicExponent', 'setHashAlgorithm'),
    setCurve: choose,
    setModulusLength: choose,
    generateKeyPairSync: () => void (pair = generate(option)),
    getPublicKey: () => result(pair.publicKey.export({ format: 'der', type: 'spki' })),
    getPrivateKey: () => result(pair.privateKey.export({ format: 'der', type: 'pkcs8' })),
  };
}

function exchange(start: (...args) => crypto.ECDH | crypto.DiffieHellman) {
  let party;
  return {
    init: (...args) => void (party = start(...args)),
    generateKeys: () => result(party.generateKeys()),
    setPrivateKey: (key) => party.setPrivateKey(bytesOf(key)),
    getPublicKey: () => result(party.getPublicKey()),
    computeSecret: (theirs) => result(party.computeSecret(bytesOf(theirs))),
  };
}

const X25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');

function curveKeys() {
  const x25519 = (raw) => ({ kty: 'OKP', crv: 'X25519', x: bytesOf(raw).toString('base64url') });
  return {
    ...keyPair((curve) => crypto.generateKeyPairSync(curve)),
    diffieHellman(own, other) {
      const key = Buffer.concat([X25519_PKCS8_PREFIX, bytesOf(own)]);
      const privateKey = crypto.createPrivateKey({ format: 'der', type: 'pkcs8', key });
      const publicKey = crypto.createPublicKey({ format: 'jwk', key: x25519(other) });
      return result(crypto.diffieHellman({ privateKey, publicKey }));
    },
  };
}

function signature() {
  let algorithm, message;
  return {
    init: (name) => (algorithm = name || null),
    update: (data) => (message = bytesOf(data)),
    sign: ({ key }) => result(crypto.sign(algorithm, message, key)),
    verify: ({ key }, signed) => crypto.verify(algorithm, message, key, bytesOf(signed)),
  };
}

/** The library lists algorithms under OpenSSL's names, not Node's. */
const HYBRIDS = {
  Random: () => ({ randomFillSync: (buffer, offset, size) => crypto.randomFillSync(buffer, offset, size) }),
  Utils: () => ({
    timingSafeEqual: (a, b) => crypto.timingSafeEqual(bytesOf(a), bytesOf(b)),
    bufferToString: (buffer, encoding, start, end) => bytesOf(buffer).toString(encoding, start, end),
    stringToBuffer: (text, encoding) => result(Buffer.from(text, encoding)),
  }),
  Hash: () => ({
    ...digester('createHash', (name) => crypto.createHash(name)),
    getSupportedHashAlgorithms: () => ['MD5', 'RIPEMD-160', 'SHA1', 'SHA2-224', 'SHA2-256', 'SHA2-384', 'SHA2-512'],
  }),
  Hmac: () => digester('createHmac', (name, key) => crypto.createHmac(name, bytesOf(key))),
  Cipher: () => ({
    getSupportedCiphers: () => crypto.getCiphers().map((name) => name.toUpperCase()),
    getCipherInfo: (name, keyLength, ivLength) => crypto.getCipherInfo(name, { keyLength, ivLength }),
  }),
  CipherFactory: () => ({ createCipher }),
  KeyObjectHandle: () => new KeyObjectHandle(),
  EdKeyPair: curveKeys,
  EcKeyPair: () => keyPair((namedCurve) => crypto.generateKeyPairSync('ec', { namedCurve })),
  RsaKeyPair: () => keyPair((modulusLength) => crypto.generateKeyPairSync('rsa', { modulusLength })),
  ECDH: () => exchange((curve) => crypto.createECDH(curve)),
  DiffieHellman: () => exchange((prime, generator) => crypto.createDiffieHellman(bytesOf(prime), bytesOf(generator))),
  SignHandle: signature,
  VerifyHandle: signature,
};

/** react-native-quick-crypto's C++ objects over Node's OpenSSL, as far as SSH needs them. */
export function installCrypto({ realm, turboModules }: AppProcess) {
  const nitro = {
    createHybridObject: (name) => HYBRIDS[name]?.() ?? {},
    isHybridObject: () => false,
    box: (value) => ({ unbox: () => value }),
  };
  turboModules.NitroModules = { install: () => void (realm.NitroModulesProxy = nitro) };
  turboModules.QuickBase64 = {
    base64FromArrayBuffer: (buffer, urlSafe) => Buffer.from(buffer).toString(urlSafe ? 'base64url' : 'base64'),
    base64ToArrayBuffer: (text) => result(Buffer.from(text, 'base64')),
  };
}
