import type { Target } from '../delivery/target';

/** FTP and SFTP, which need sockets. Calls reject with `DeliveryError`, but for `importKey`. */
export interface FileServers {
  /** Connects anew for each upload. */
  target(login: FileServerLogin): Target;
  /** The fingerprint of an SFTP server's key, as OpenSSH prints it (`SHA256:…`). Sends no credential. */
  readHostKey(address: ServerAddress, signal: AbortSignal): Promise<string>;
  /**
   * Turns a private key as people have it into the form that `privateKey` takes. Opening a protected key can take
   * seconds, so it is done once and the result goes to the keychain. Rejects with `KeyError`.
   */
  importKey(text: string, passphrase: string): Promise<string>;
}

export interface ServerAddress {
  host: string;
  port: number;
}

interface Login extends ServerAddress {
  username: string;
  /** Uses `/`. Starts at the server's root with a leading `/`, otherwise at the user's home. Made if missing. */
  folder: string;
}

export interface FtpLogin extends Login {
  protocol: 'ftp';
  password: string;
}

export interface SftpLogin extends Login {
  protocol: 'sftp';
  /** Also answers a keyboard-interactive prompt. */
  password?: string;
  /** From `importKey`. */
  privateKey?: string;
  /** The pinned fingerprint. Any other key fails with `host-key-changed`, whose `hints.hostKey` is the new one. */
  hostKey: string | null;
  /** Called at first contact, when `hostKey` is null. No credential is sent until it resolves. */
  pinHostKey(fingerprint: string): Promise<void>;
}

export type FileServerLogin = FtpLogin | SftpLogin;

export type KeyErrorCode = 'not-a-key' | 'public-key' | 'passphrase-needed' | 'wrong-passphrase' | 'unsupported-key';

export class KeyError extends Error {
  constructor(readonly code: KeyErrorCode) {
    super(code);
    this.name = 'KeyError';
  }
}
