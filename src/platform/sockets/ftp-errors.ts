import { FTPError } from 'basic-ftp';
import { DeliveryError, type DeliveryErrorCode } from '@/core/delivery/delivery-error';
import { messageOf } from '@/core/errors';

const REPLY_CODES: Record<number, DeliveryErrorCode> = {
  421: 'server-busy',
  425: 'unreachable',
  426: 'unreachable',
  450: 'server-busy',
  452: 'target-full',
  552: 'target-full',
  553: 'no-permission',
};

/** `refusal` is what a lasting refusal means for the command in question. */
export function ftpError(error: unknown, refusal: DeliveryErrorCode = 'no-permission'): DeliveryError {
  if (error instanceof DeliveryError) return error;
  if (!(error instanceof FTPError)) return new DeliveryError('unreachable', messageOf(error));
  // vsftpd has no reply of its own for a full disk, and ProFTPD calls a write that only partly fits an I/O error.
  if (/^451 (Failure writing|Transfer aborted\. Input\/output)/.test(error.message))
    return new DeliveryError('target-full', error.message);
  return new DeliveryError(REPLY_CODES[error.code] ?? (error.code >= 500 ? refusal : 'server-error'), error.message);
}

/** Leaves out the server's words, which may repeat the password. */
export function signInError(error: unknown): DeliveryError {
  if (!(error instanceof FTPError)) return ftpError(error);
  if (error.code < 500 && error.code >= 400 && error.code !== 430) {
    return new DeliveryError('server-busy', `The server takes no sign-in now (${error.code})`);
  }
  if (/too many|maximum number/i.test(error.message)) {
    return new DeliveryError('server-busy', 'The server has too many connections');
  }
  if (/encrypt|\bTLS\b|\bSSL\b/i.test(error.message)) {
    return new DeliveryError('no-permission', 'The server demands FTP over TLS, which is not offered: use SFTP');
  }
  return new DeliveryError('sign-in-needed', `The server refused the sign-in (${error.code})`);
}
