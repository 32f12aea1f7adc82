import type { Platform } from '../../ports/platform';
import { kindOf } from '../kinds';
import type { Access } from '../kinds/kind';
import type { Preset, PresetDraft, PresetSecrets, Problems, SecretName } from './preset';
import type { Presets } from './presets';
import { heldAccount, serverOf, type Destination } from './vault';

const SECRET_NAMES: readonly SecretName[] = ['password', 'privateKey', 'token', 'refreshToken'];
const SECRET_LIMIT = 1000;

/** What was learnt of one server before the preset was saved with its address. */
interface Unsaved {
  hostKey: string | null;
  tokens: PresetSecrets;
}

/** A password may well end in a space, but not in the line break that was copied with it. */
const typedSecrets = ({ password, token }: PresetDraft): PresetSecrets => ({
  password: password.replace(/^[\r\n]+|[\r\n]+$/g, ''),
  token: token.trim().replace(/^Bearer\s+/i, ''),
});

/** Decides which secrets and which host key go with the address that is typed right now. */
export class FormLogin {
  importedKey: string | undefined;
  readonly forgotten = new Set<SecretName>();
  private readonly byServer = new Map<string, Unsaved>();

  constructor(
    private readonly platform: Platform,
    private readonly presets: Presets,
    private readonly id: string,
  ) {}

  /** The stored preset, as long as `place` is on its server. */
  storedFor(place: Destination): Preset | undefined {
    const stored = this.presets.find(this.id);
    return stored && serverOf(stored) === serverOf(place) ? stored : undefined;
  }

  unsavedFor(place: Destination): Unsaved {
    const unsaved = this.byServer.get(serverOf(place)) ?? { hostKey: null, tokens: {} };
    this.byServer.set(serverOf(place), unsaved);
    return unsaved;
  }

  hostKeyFor(place: Destination): string | null {
    return (this.storedFor(place) ?? this.unsavedFor(place)).hostKey;
  }

  async pinHostKey(place: Destination, hostKey: string): Promise<void> {
    const stored = this.storedFor(place);
    if (stored) await this.presets.pinHostKey(stored, hostKey);
    else this.unsavedFor(place).hostKey = hostKey;
  }

  /** The secrets that need no typing. `place` is missing while the address is incomplete. */
  held(draft: PresetDraft, place?: Destination): SecretName[] {
    const given = this.given({ ...draft, password: '', token: '' }, place);
    return this.namesOf(draft).filter((name) => given[name] || this.keeps(name, place));
  }

  problems(draft: PresetDraft, place?: Destination): Problems {
    const given = this.given(draft, place);
    const { password = '', token = '' } = given;
    if (password.length > SECRET_LIMIT) return { password: 'too-long' };
    if (token.length > SECRET_LIMIT || /[^!-~]/.test(token)) return { token: 'invalid-token' };
    const logins = kindOf(draft).logins?.(place?.config ?? { url: draft.url, username: draft.username }) ?? [];
    const [first] = logins;
    if (!first || logins.some((name) => given[name] || this.keeps(name, place))) return {};
    const wasStored = this.presets.find(this.id)?.secretNames.includes(first) && !this.forgotten.has(first);
    return { [first]: wasStored ? 'enter-again' : 'required' };
  }

  /** Undefined if the stored ones stay as they are. */
  async toStore(draft: PresetDraft, place: Destination): Promise<PresetSecrets | undefined> {
    const isAsStored = this.storedFor(place)?.secretNames.every((name) => this.keeps(name, place));
    return isAsStored && Object.keys(this.given(draft, place)).length === 0 ? undefined : this.secrets(draft, place);
  }

  async access(draft: PresetDraft, place: Destination): Promise<Access> {
    const { platform, presets } = this;
    const stored = this.storedFor(place);
    return {
      platform,
      secrets: await this.secrets(draft, place),
      hostKey: this.hostKeyFor(place),
      pinHostKey: (fingerprint) => this.pinHostKey(place, fingerprint),
      account: () =>
        stored ? presets.vault.account(stored) : heldAccount(platform, place, this.unsavedFor(place).tokens),
    };
  }

  clear(): void {
    this.importedKey = undefined;
    this.forgotten.clear();
    this.byServer.clear();
  }

  private namesOf(draft: PresetDraft): SecretName[] {
    const fields = kindOf(draft).fields(this.platform);
    return SECRET_NAMES.filter((name) => fields.includes(name));
  }

  private given(draft: PresetDraft, place?: Destination): PresetSecrets {
    const all = { ...typedSecrets(draft), privateKey: this.importedKey, ...(place && this.unsavedFor(place).tokens) };
    return Object.fromEntries(this.namesOf(draft).flatMap((name) => (all[name] ? [[name, all[name]]] : [])));
  }

  /** A private key only signs and is never sent, so it may follow the preset to another server. */
  private keeps(name: SecretName, place?: Destination): boolean {
    const stored = name === 'privateKey' ? this.presets.find(this.id) : place && this.storedFor(place);
    return !!stored?.secretNames.includes(name) && !this.forgotten.has(name);
  }

  private async secrets(draft: PresetDraft, place: Destination): Promise<PresetSecrets> {
    const given = this.given(draft, place);
    // An item that the keychain can no longer open must not stand in the way of typing the password again.
    const kept = this.namesOf(draft).filter((name) => !given[name] && this.keeps(name, place));
    const stored = kept.length > 0 ? await this.presets.vault.read(this.presets.get(this.id)) : {};
    return { ...Object.fromEntries(kept.map((name) => [name, stored[name]])), ...given };
  }
}
