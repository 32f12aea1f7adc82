// ssh2 reads these at load. Compression is never offered.
export const constants = {};
export const createInflate = () => ({ _handle: {} });
