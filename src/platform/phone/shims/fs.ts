function unavailable(): never {
  throw new Error('FTP and SFTP read no local paths on the phone');
}

// basic-ftp wraps these in promises at load.
export {
  unavailable as close,
  unavailable as fstat,
  unavailable as mkdir,
  unavailable as open,
  unavailable as readdir,
  unavailable as stat,
  unavailable as unlink,
};
