import type { ExportFormat } from '../../export/formats';
import type { TargetType } from '../kinds';

/** A target's fields in their clean form. Each kind has only some of them. */
export interface PresetConfig {
  recipients?: string[];
  subject?: string;
  url?: string;
  host?: string;
  port?: number;
  username?: string;
  bucket?: string;
  folder?: string;
  clientId?: string;
}

export type ConfigField = keyof PresetConfig;
export type SecretName = 'password' | 'privateKey' | 'token' | 'refreshToken';
export type PresetSecrets = Partial<Record<SecretName, string>>;

/** The language is the office's, so it does not follow the app's. */
export const JOB_SHEETS = ['none', 'de', 'en'] as const;
export type JobSheet = (typeof JOB_SHEETS)[number];

export interface PresetOptions {
  name: string;
  targetType: TargetType;
  format: ExportFormat;
  filenamePattern: string;
  jobSheet: JobSheet;
  isDefault: boolean;
}

/** All of a preset that may leave the device. */
export interface PortablePreset extends PresetOptions {
  id: string;
  config: PresetConfig;
  /** The SFTP server's pinned fingerprint. */
  hostKey: string | null;
}

export interface Preset extends PortablePreset {
  /** Names the keychain item that holds `secretNames`. */
  secretRef: string | null;
  secretNames: readonly SecretName[];
}

export type TypedFields = Record<ConfigField, string>;

/** A preset as it is typed. An empty password or token keeps the stored one. */
export interface PresetDraft extends PresetOptions, TypedFields {
  password: string;
  token: string;
}

/** Why a field is refused. Screens turn these into words. */
export type Problem =
  | 'required'
  | 'too-long'
  /** The address has changed, and the stored secret belongs to the old one. */
  | 'enter-again'
  | 'invalid-recipient'
  | 'invalid-host'
  | 'invalid-port'
  | 'invalid-address'
  | 'insecure-address'
  /** Such as `ftp://` in an SFTP preset, or `ftps://`. */
  | 'wrong-protocol'
  | 'password-in-address'
  /** The address names another user, port or folder than this field. */
  | 'differs-from-address'
  | 'invalid-username'
  | 'invalid-folder'
  /** Such as `\\nas\in`, or `C:\Users\anna\OneDrive` for a cloud drive. */
  | 'path-on-computer'
  | 'invalid-bucket'
  | 'invalid-client-id'
  | 'invalid-token'
  | 'unknown-token'
  | 'unclosed-brace';

export type Problems = Partial<Record<keyof PresetDraft, Problem>>;

export function typedFields({ recipients = [], port, ...texts }: PresetConfig): TypedFields {
  const blank = { subject: '', url: '', host: '', username: '', bucket: '', folder: '', clientId: '' };
  return { ...blank, ...texts, recipients: recipients.join(', '), port: String(port ?? '') };
}
