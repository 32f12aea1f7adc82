const path = require('node:path');

const shim = (file) => ({ type: 'sourceFile', filePath: path.join(__dirname, file) });
const EMPTY = { type: 'empty' };

/** What stands in on the phone for each module that FTP and SFTP ask for. A string names a package. */
const SHIMS = {
  buffer: shim('buffer.ts'),
  crypto: shim('crypto.ts'),
  net: shim('net.ts'),
  stream: 'readable-stream',
  assert: shim('assert.ts'),
  ssh2: shim('ssh2.js'),
  './crypto/poly1305.js': shim('poly1305.js'),
  zlib: shim('zlib.ts'),
  tls: shim('tls.ts'),
  fs: shim('fs.ts'),
  path: EMPTY,
  dns: EMPTY,
  child_process: EMPTY,
  'cpu-features': EMPTY,
};

/** The rest of the app keeps Metro's own resolution. */
const SHIMMED_CODE = /[\\/](platform[\\/]sockets|node_modules[\\/](ssh2|basic-ftp|asn1|safer-buffer))[\\/]/;

/** Makes a Metro configuration bundle ssh2 and basic-ftp, which are written for Node, for the phone. */
function withSocketShims(config) {
  const next = config.resolver.resolveRequest ?? ((context, ...request) => context.resolveRequest(context, ...request));
  config.resolver.resolveRequest = (context, name, platform) => {
    const isShimmed = platform !== 'web' && Object.hasOwn(SHIMS, name) && SHIMMED_CODE.test(context.originModulePath);
    const replacement = isShimmed ? SHIMS[name] : name;
    return typeof replacement === 'string' ? next(context, replacement, platform) : replacement;
  };
  return config;
}

module.exports = { SHIMS, withSocketShims };
