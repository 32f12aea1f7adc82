// ssh2 prepares this WebAssembly module at load. Only ChaCha20 would call it, and that is never offered.
module.exports = async () => ({ _malloc: () => 0, cwrap: () => null });
