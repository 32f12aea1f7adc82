import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../errors';
import type { Parts } from '../../parts';
import type { Statement } from '../../ports/database';
import { isPreset } from '../../store/intact';
import { documentTable } from '../documents';
import { kindOf, TARGET_TYPES, type TargetType } from '../kinds';
import type { Access } from '../kinds/kind';
import { checkDraft, portablePresetShape } from './check-draft';
import { typedFields, type PortablePreset, type Preset, type PresetSecrets, type SecretName } from './preset';
import { PresetForm } from './preset-form';
import { heldAccount, serverOf, Vault } from './vault';

/** Stores the statements, and may store more in the same transaction. */
type Commit = (statements: readonly Statement[]) => Promise<void>;

const table = documentTable<Preset>('presets');

/** The ways to send that the user has set up. A change shows only once it is stored. */
export class Presets {
  /** Oldest first. */
  readonly state = createStore<{ presets: readonly Preset[] }>(() => ({ presets: [] }));
  readonly vault: Vault;
  private readonly turn = pLimit(1);

  constructor(private readonly parts: Parts) {
    this.vault = new Vault(parts.platform, parts.store);
  }

  async load(): Promise<void> {
    const presets = await table.load(this.parts.store);
    if (!presets.every(isPreset)) await this.parts.store.reportDamage('presets');
    this.state.setState({ presets });
  }

  get all(): readonly Preset[] {
    return this.state.getState().presets;
  }

  get default(): Preset | undefined {
    return this.all.find(({ isDefault }) => isDefault);
  }

  find(id: string): Preset | undefined {
    return this.all.find((preset) => preset.id === id);
  }

  get(id: string): Preset {
    const preset = this.find(id);
    if (!preset) throw new AppError('not-found', 'There is no such preset');
    return preset;
  }

  /** In the editor's order. */
  targets(): { targetType: TargetType; isAvailable: boolean }[] {
    return TARGET_TYPES.map((targetType) => ({ targetType, isAvailable: this.isAvailable(targetType) }));
  }

  isAvailable(targetType: TargetType): boolean {
    return kindOf({ targetType }).isAvailable?.(this.parts.platform) ?? true;
  }

  /** Where a preset sends, in one line. */
  describe(preset: Preset): string {
    return kindOf(preset).describe(preset.config);
  }

  /** True when the password, key, token or sign-in is missing, as after restoring a backup. */
  needsLogin(preset: Preset): boolean {
    const kind = kindOf(preset);
    const logins: readonly SecretName[] = kind.cloud ? ['refreshToken'] : (kind.logins?.(preset.config) ?? []);
    return logins.length > 0 && !logins.some((name) => preset.secretNames.includes(name));
  }

  /** The editor for one preset, or for a new one. */
  edit(id?: string): PresetForm {
    return new PresetForm(this.parts, this, id === undefined ? undefined : this.get(id));
  }

  /** For `PresetForm`. `secrets` replace all stored ones; without them, the stored ones stay with their server. */
  put(preset: PortablePreset, secrets?: PresetSecrets): Promise<void> {
    return this.change(async (all) => {
      const before = this.find(preset.id);
      const kept = before && !secrets && serverOf(before) === serverOf(preset);
      const { secretRef, secretNames } = kept ? before : await this.lockAway(secrets ?? {});
      const saved = { ...preset, secretRef, secretNames };
      const list = before ? all.map((other) => (other === before ? saved : other)) : [...all, saved];
      return saved.isDefault ? withDefault(list, saved.id) : list;
    });
  }

  /** Does nothing if the preset has been given another address since `preset` was read. */
  pinHostKey(preset: PortablePreset, hostKey: string): Promise<void> {
    const isSame = (other: Preset) => other.id === preset.id && serverOf(other) === serverOf(preset);
    return this.change(async (all) => all.map((other) => (isSame(other) ? { ...other, hostKey } : other)));
  }

  /** The provider is told in the background, so that this works offline too. */
  async signOut(id: string): Promise<void> {
    const preset = this.get(id);
    const secrets = await this.vault.read(preset).catch(() => ({}));
    await this.put(preset, {});
    void heldAccount(this.parts.platform, preset, secrets).signOut();
  }

  /** Its waiting jobs fail, and stay in the queue until the user shares or cancels them. */
  async remove(id: string): Promise<void> {
    if (this.get(id).secretNames.includes('refreshToken')) await this.signOut(id);
    await this.change(async (all) => all.filter((preset) => preset.id !== id));
  }

  /** For a backup: without secrets. */
  portable(): PortablePreset[] {
    return this.all.map((preset) => portablePresetShape.parse(preset));
  }

  /** Adds the presets of a backup that are valid and not here yet, and gives their number. */
  async restore(stored: readonly unknown[], commit?: Commit): Promise<number> {
    let added = 0;
    await this.change(async (all) => {
      const list = [...all];
      for (const preset of stored.flatMap((item) => portablePresetShape.safeParse(item).data ?? [])) {
        const draft = { ...preset, ...typedFields(preset.config), password: '', token: '' };
        const { config } = checkDraft(draft, this.parts.platform);
        if (!config || list.some(({ id }) => id === preset.id)) continue;
        const isDefault = preset.isDefault && !list.some((other) => other.isDefault);
        list.push({ ...preset, config, isDefault, secretRef: null, secretNames: [] });
      }
      added = list.length - all.length;
      return list;
    }, commit);
    return added;
  }

  async accessTo(preset: Preset): Promise<Access> {
    return {
      platform: this.parts.platform,
      secrets: await this.vault.read(preset),
      hostKey: preset.hostKey,
      pinHostKey: (fingerprint) => this.pinHostKey(preset, fingerprint),
      account: () => this.vault.account(preset),
    };
  }

  /** Removes the secrets that a crash left without a preset. */
  tidyUp(): Promise<void> {
    return this.turn(() => this.vault.sweep());
  }

  private async lockAway(secrets: PresetSecrets): Promise<Pick<Preset, 'secretRef' | 'secretNames'>> {
    const secretNames = (Object.keys(secrets) as SecretName[]).filter((name) => secrets[name]);
    return { secretRef: secretNames.length > 0 ? await this.vault.add(secrets) : null, secretNames };
  }

  private change(
    plan: (all: readonly Preset[]) => Promise<readonly Preset[]>,
    commit: Commit = (statements) => this.parts.store.commit(statements),
  ): Promise<void> {
    return this.turn(async () => {
      const before = this.all;
      const presets = await plan(before);
      await commit([...table.changes(before, presets), ...this.vault.changes(before, presets)]);
      this.state.setState({ presets });
      // The change is stored either way. What cannot be removed now goes at the next launch.
      await this.vault.sweep().catch(() => {});
    });
  }
}

const withDefault = (presets: readonly Preset[], id: string): Preset[] =>
  presets.map((preset) =>
    preset.isDefault === (preset.id === id) ? preset : { ...preset, isDefault: preset.id === id },
  );
