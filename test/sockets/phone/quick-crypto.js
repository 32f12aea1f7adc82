// Stands in for react-native-quick-crypto: Node's OpenSSL, with the library's own Buffer and algorithm names.
const { Buffer } = require('@craftzdog/react-native-buffer');

const { crypto, isNodeBuffer } = globalThis.device;

function adopt(value) {
  if (isNodeBuffer(value)) return Buffer.from(new Uint8Array(value));
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  for (const name of [
    'update',
    'final',
    'digest',
    'getAuthTag',
    'export',
    'generateKeys',
    'computeSecret',
    'getPublicKey',
    'getPrime',
    'getGenerator',
  ]) {
    if (name in value && !Object.hasOwn(value, name)) value[name] = wrap(value[name].bind(value));
  }
  adopt(value.publicKey);
  return value;
}

const wrap =
  (call) =>
  (...parameters) =>
    adopt(call(...parameters));

for (const [name, value] of Object.entries(crypto))
  if (/^[a-z]/.test(name) && typeof value === 'function') exports[name] = wrap(value);

// It reports EVP_CIPHER_get0_name and EVP_MD_get0_name.
exports.getCiphers = () => crypto.getCiphers().map((name) => name.toUpperCase());
exports.getHashes = () => ['MD5', 'RIPEMD-160', 'SHA1', 'SHA2-224', 'SHA2-256', 'SHA2-384', 'SHA2-512'];

process.nextTick ??= setImmediate;
