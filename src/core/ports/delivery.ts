import type { FileServers } from './file-servers';
import type { Http } from './http';
import type { NamedFile } from './shell';
import type { SignIn } from './sign-in';

/** The ways out of the device. Null where a platform lacks one. */
export interface DeliveryPorts {
  http: Http;
  signIn: SignIn;
  fileServers: FileServers | null;
  iCloud: ICloud | null;
  mail: Mail;
  network: Network;
  secrets: Secrets;
  cloudApps: Record<'dropbox' | 'onedrive', CloudApp>;
}

/** What the build says of its registration with a provider. */
export interface CloudApp {
  /** Without one, each preset asks for it. */
  clientId?: string;
  /** One server in place of all of the provider's. */
  origin?: string;
}

/** The keychain, or the platform's equivalent. Calls reject with `storage-failed`. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  /** A missing key is no error. */
  remove(key: string): Promise<void>;
}

export interface Network {
  /** Whether there is any connection. The office's server may well be in reach without the internet. */
  isOnline(): Promise<boolean>;
  /** Calls when the connection comes, goes or changes its kind. Returns the function that ends the calls. */
  onChange(listener: (online: boolean) => void): () => void;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  attachments: NamedFile[];
}

export interface Mail {
  /** False where the attachments are downloaded, and the user adds them to the mail. */
  readonly attaches: boolean;
  /** Says `sent` only where the system knows. Rejects with the `DeliveryError` `no-mail-account`. */
  compose(draft: MailDraft): Promise<'sent' | 'handed-over' | 'cancelled'>;
}

/** The app's folder in iCloud Drive, which the system uploads when it can. Rejects with `DeliveryError`. */
export interface ICloud {
  /** Null if nothing has this path, and NaN for a file that is only in the cloud. */
  sizeOf(path: string): Promise<number | null>;
  /** Copies a file of the app's folder, makes the folders, and replaces what is there. */
  copyIn(from: string, to: string, mimeType: string): Promise<void>;
  remove(path: string): Promise<void>;
}
