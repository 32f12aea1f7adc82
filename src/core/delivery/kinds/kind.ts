import type { z } from 'zod';
import type { NamedFile } from '../../ports/shell';
import type { Platform } from '../../ports/platform';
import type { CloudAccount } from '../oauth/cloud-account';
import type { CloudService } from '../oauth/cloud-service';
import type { Facts } from '../pattern';
import type { ConfigField, PresetConfig, PresetSecrets, SecretName } from '../presets/preset';
import type { Target } from '../target';

/** What the editor shows: a text field, or the controls for `privateKey` and, as "Sign in", `refreshToken`. */
export type Field = ConfigField | SecretName;

/** What a preset gives its target besides its fields. */
export interface Access {
  platform: Platform;
  secrets: PresetSecrets;
  hostKey: string | null;
  pinHostKey(fingerprint: string): Promise<void>;
  /** For kinds that declare `cloud`. */
  account(): CloudAccount;
}

interface Declaration<Config> {
  /** In the editor's order. */
  fields(platform: Platform): readonly Field[];
  /** From the fields as typed to the stored config. Each issue's message is a `Problem`. */
  rules(platform: Platform): z.ZodType<Config>;
  isAvailable?(platform: Platform): boolean;
  /** True for a target on the device itself, which waits for no network. */
  isLocal?(config: Config): boolean;
  /** Whom the secrets are for. When this changes, they must be entered again. */
  server?(config: Config): string;
  /** The secrets of which one is needed to save the preset. */
  logins?(config: Config): readonly SecretName[];
  cloud?(config: Config, platform: Platform): { service: CloudService; clientId: string };
  /** In one line, for lists. */
  describe(config: Config): string;
}

export interface UploadKind<Config> extends Declaration<Config> {
  connect(config: Config, access: Access): Target;
  /** True where a delivered file has not left the device. */
  staysHere?(config: Config): boolean;
}

/** Needs the user at the screen, so it is never repeated unasked and has no connection to test. */
export interface HandOverKind<Config> extends Declaration<Config> {
  handOver(
    config: Config,
    parcel: { files: NamedFile[]; facts: Facts },
    platform: Platform,
  ): Promise<'sent' | 'handed-over' | 'cancelled'>;
}

export type TargetKind<Config = PresetConfig> = UploadKind<Config> | HandOverKind<Config>;
