import type { DeliveryError, DeliveryErrorCode } from '@/core/delivery/delivery-error';
import type { Receipt } from '@/core/delivery/target';
import type { FtpLogin, KeyErrorCode, ServerAddress, SftpLogin } from '@/core/ports/file-servers';

/*
 * How the page has the local server speak FTP and SFTP for it. The page posts a call to `/jobs`, and then posts to
 * `/jobs/ID` until the job ends. Each response is the job's next step, and each request answers the step before.
 */
export const RELAY_PATH = '/relay';
export const RELAY_GREETING = 'file-server relay 1';

export type RelayLogin = FtpLogin | Omit<SftpLogin, 'pinHostKey'>;

export type RelayCall =
  | {
      call: 'upload';
      login: RelayLogin;
      id: string;
      name: string;
      hasSheet?: boolean;
      size: number;
      checkpoint: string | null;
    }
  | { call: 'abandon'; login: RelayLogin; id: string; checkpoint: string | null }
  | { call: 'remove'; login: RelayLogin; receipt: Receipt }
  | { call: 'readHostKey'; address: ServerAddress }
  | { call: 'importKey'; text: string; passphrase: string };

export type RelayEvent =
  | { event: 'progress' }
  | { event: 'read'; position: number; length: number }
  | { event: 'checkpoint'; checkpoint: string }
  | { event: 'pin'; hostKey: string }
  | { event: 'done'; result: unknown }
  | { event: 'failed'; code: DeliveryErrorCode; message: string; hints: DeliveryError['hints'] }
  | { event: 'key-refused'; code: KeyErrorCode };

export type RelayStep = RelayEvent & { job: string; sentBytes: number };

export const isLoopbackHost = (hostname: string): boolean => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
