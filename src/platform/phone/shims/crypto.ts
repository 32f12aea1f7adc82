import { getCiphers as openSslCiphers, getHashes as openSslHashes } from 'react-native-quick-crypto';

// Without `encapsulate`, ssh2 offers no ML-KEM, which has never been tried on quick-crypto.
export {
  createCipheriv,
  createDecipheriv,
  createDiffieHellman,
  createDiffieHellmanGroup,
  createECDH,
  createHash,
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  randomFillSync,
  sign,
  timingSafeEqual,
  verify,
} from 'react-native-quick-crypto';

/** quick-crypto lists OpenSSL's names, such as `SHA2-256`, where ssh2 looks for Node's, such as `sha256`. */
const nodeName = (name: string) => name.toLowerCase().replace(/^sha2-/, 'sha');

export const getCiphers = (): string[] => openSslCiphers().map(nodeName);
export const getHashes = (): string[] => openSslHashes().map(nodeName);
