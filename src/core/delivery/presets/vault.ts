import type { Statement } from '../../ports/database';
import type { Platform } from '../../ports/platform';
import type { Store } from '../../store/store';
import { kindOf } from '../kinds';
import { createCloudAccount, type CloudAccount } from '../oauth/cloud-account';
import type { PortablePreset, Preset, PresetSecrets } from './preset';

export type Destination = Pick<PortablePreset, 'targetType' | 'config'>;

/** Whom a preset's secrets and host key are for. */
export const serverOf = (place: Destination): string =>
  `${place.targetType} ${kindOf(place).server?.(place.config) ?? ''}`;

/** An account whose refresh token lives in `holder` alone. */
export function heldAccount(platform: Platform, place: Destination, holder: PresetSecrets): CloudAccount {
  return accountOf(platform, place, {
    load: async () => holder.refreshToken ?? null,
    save: async (token) => void (holder.refreshToken = token ?? undefined),
  });
}

function accountOf(
  platform: Platform,
  place: Destination,
  refreshToken: Parameters<typeof createCloudAccount>[0]['refreshToken'],
): CloudAccount {
  const { http, clock } = platform;
  return createCloudAccount({ ...kindOf(place).cloud!(place.config, platform), http, clock, refreshToken });
}

/**
 * The presets' secrets. The keychain cannot join a transaction, so new secrets go into a new item, and an item that
 * no preset names is noted as loose until it is removed. No crash pairs a secret with another preset's address.
 */
export class Vault {
  private readonly accounts = new Map<string, CloudAccount>();

  constructor(
    private readonly platform: Platform,
    private readonly store: Store,
  ) {}

  async read({ secretRef }: Preset): Promise<PresetSecrets> {
    return JSON.parse((secretRef && (await this.platform.secrets.read(secretRef))) ?? '{}');
  }

  /** Gives the new item's name. It stays loose until `changes` are committed. */
  async add(secrets: PresetSecrets): Promise<string> {
    const ref = this.platform.newId();
    await this.store.commit([['INSERT INTO looseSecrets VALUES (?)', ref]]);
    await this.platform.secrets.write(ref, JSON.stringify(secrets));
    return ref;
  }

  changes(before: readonly Preset[], after: readonly Preset[]): Statement[] {
    const only = (these: readonly Preset[], those: readonly Preset[]) =>
      these.flatMap(({ secretRef }) => secretRef ?? []).filter((ref) => !those.some((p) => p.secretRef === ref));
    return [
      ...only(before, after).map((ref): Statement => ['INSERT OR IGNORE INTO looseSecrets VALUES (?)', ref]),
      ...only(after, before).map((ref): Statement => ['DELETE FROM looseSecrets WHERE ref = ?', ref]),
    ];
  }

  async sweep(): Promise<void> {
    for (const { ref } of await this.store.read<{ ref: string }>('SELECT ref FROM looseSecrets')) {
      this.accounts.delete(ref);
      await this.platform.secrets.remove(ref);
      await this.store.commit([['DELETE FROM looseSecrets WHERE ref = ?', ref]]);
    }
  }

  account(preset: Preset): CloudAccount {
    const { secretRef } = preset;
    if (!secretRef) return heldAccount(this.platform, preset, {});
    const account =
      this.accounts.get(secretRef) ??
      accountOf(this.platform, preset, {
        load: async () => (await this.read(preset)).refreshToken ?? null,
        save: async (refreshToken) => {
          // A refresh that was under way must not bring back a removed item.
          if (this.accounts.has(secretRef))
            await this.platform.secrets.write(secretRef, JSON.stringify({ refreshToken }));
        },
      });
    this.accounts.set(secretRef, account);
    return account;
  }
}
