import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../errors';
import { defaultName } from '../../library/names';
import type { Parts } from '../../parts';
import { failureOf } from '../connection';
import { DeliveryError } from '../delivery-error';
import { kindOf, TARGET_TYPES } from '../kinds';
import type { Field } from '../kinds/kind';
import { factsOf, fileNameFor, fillPattern, type Facts } from '../pattern';
import { checkDraft, DEFAULT_PATTERN } from './check-draft';
import { testConnection, type TestResult } from './connection-test';
import { FormLogin } from './form-login';
import { typedFields, type Preset, type PresetDraft, type Problems, type SecretName } from './preset';
import type { Presets } from './presets';
import { heldAccount, type Destination } from './vault';

export interface PresetFormState {
  draft: PresetDraft;
  /** The target's own fields, in order. */
  fields: readonly Field[];
  /** Of all fields, whether they have been touched or not. */
  problems: Problems;
  /** The secrets that are there without typing. `refreshToken` means signed in. */
  held: readonly SecretName[];
  hostKey: string | null;
  /** For the newest dictation, or for a made-up one. */
  preview: { fileName: string; subject: string };
  /** False for mail. */
  isTestable: boolean;
  /** Whether leaving would lose something. */
  isChanged: boolean;
}

const NEEDED_TO_SAVE_ONLY = ['name', 'filenamePattern'];

/** One preset while it is edited. Only a sign-in, a sign-out and a host key reach a stored preset before `save`. */
export class PresetForm {
  readonly id: string;
  readonly state: StoreApi<PresetFormState>;
  private readonly login: FormLogin;
  private saved: PresetDraft;
  /** Stands in while a field has a problem, so that a slip in the folder does not seem to sign the user out. */
  private lastPlace: Destination | undefined;

  constructor(
    private readonly parts: Parts,
    private readonly presets: Presets,
    preset?: Preset,
  ) {
    this.id = preset?.id ?? parts.platform.newId();
    this.login = new FormLogin(parts.platform, presets, this.id);
    this.saved = this.draftOf(preset);
    this.state = createStore(() => this.stateOf(this.saved));
  }

  get draft(): PresetDraft {
    return this.state.getState().draft;
  }

  set(changes: Partial<PresetDraft> = {}): void {
    const isOtherKind = (changes.targetType ?? this.draft.targetType) !== this.draft.targetType;
    const unfit = isOtherKind && { port: '', clientId: '' };
    this.state.setState(this.stateOf({ ...this.draft, ...unfit, ...changes }));
  }

  /** Shows the target's fields in their clean form, such as a pasted address spread over host, port and folder. */
  tidy(): void {
    const { place } = this.check(this.draft);
    const typed = place && typedFields(place.config);
    if (typed) this.set(Object.fromEntries(Object.entries(typed).filter(([field]) => field in place.config)));
  }

  /** Rejects with `KeyError`. The passphrase is not kept. */
  async importKey(text: string, passphrase = ''): Promise<void> {
    const { fileServers } = this.parts.platform;
    if (!fileServers) throw new DeliveryError('not-available-here');
    this.login.importedKey = await fileServers.importKey(text, passphrase);
    this.set();
  }

  /** Drops a held password, key or token when the preset is saved. */
  forget(name: Exclude<SecretName, 'refreshToken'>): void {
    if (name === 'privateKey') this.login.importedKey = undefined;
    this.login.forgotten.add(name);
    this.set();
  }

  /** Call it straight from a tap. False if the user backs out. Rejects with `DeliveryError` or `invalid-input`. */
  async signIn(): Promise<boolean> {
    const { platform } = this.parts;
    const place = this.place();
    const tokens: { refreshToken?: string } = {};
    if (!(await heldAccount(platform, place, tokens).signIn(platform.signIn))) return false;
    await this.useRefreshToken(tokens.refreshToken!, place);
    return true;
  }

  /** For a sign-in that was made elsewhere. */
  async useRefreshToken(refreshToken: string, place = this.place()): Promise<void> {
    const stored = this.login.storedFor(place);
    if (stored) await this.presets.put(stored, { refreshToken });
    else this.login.unsavedFor(place).tokens = { refreshToken };
    this.set();
  }

  async signOut(): Promise<void> {
    const place = this.place();
    const unsaved = this.login.unsavedFor(place);
    if (this.login.storedFor(place)) await this.presets.signOut(this.id);
    else void heldAccount(this.parts.platform, place, unsaved.tokens).signOut();
    unsaved.tokens = {};
    this.set();
  }

  /** Uploads a tiny file with what is typed, and queues nothing. Problems in the fields give `invalid-input`. */
  async test(signal: AbortSignal = new AbortController().signal): Promise<TestResult> {
    try {
      const { draft, problems } = this.state.getState();
      refuseProblems(problems, NEEDED_TO_SAVE_ONLY);
      const [place, kind] = [this.place(), kindOf(draft)];
      if (!('connect' in kind)) throw new DeliveryError('not-available-here', 'Mail has no connection to test');
      const access = await this.login.access(draft, place);
      return { ok: true, leftBehind: await testConnection({ kind, config: place.config, access }, signal) };
    } catch (error) {
      return { ok: false, ...failureOf(error) };
    } finally {
      this.set();
    }
  }

  /** Takes the `hostKey` of a test that failed with `host-key-changed`. */
  async acceptHostKey(fingerprint: string): Promise<void> {
    await this.login.pinHostKey(this.place(), fingerprint);
    this.set();
  }

  /** Rejects with `invalid-input` while there are problems. */
  async save(): Promise<Preset> {
    const { draft, problems } = this.state.getState();
    refuseProblems(problems);
    const place = this.place();
    const preset = { ...this.check(draft).options!, ...place, id: this.id, hostKey: this.login.hostKeyFor(place) };
    await this.presets.put(preset, await this.login.toStore(draft, place));
    const stored = this.presets.get(this.id);
    this.login.clear();
    this.saved = this.draftOf(stored);
    this.state.setState(this.stateOf(this.saved));
    return stored;
  }

  private check(draft: PresetDraft) {
    const { config, ...rest } = checkDraft(draft, this.parts.platform);
    return { ...rest, place: config && { targetType: draft.targetType, config } };
  }

  private place(): Destination {
    const { place, problems } = this.check(this.draft);
    refuseProblems(problems, NEEDED_TO_SAVE_ONLY);
    return place!;
  }

  private draftOf(preset?: Preset): PresetDraft {
    return {
      name: preset?.name ?? '',
      targetType: preset?.targetType ?? TARGET_TYPES.find((type) => this.presets.isAvailable(type))!,
      format: preset?.format ?? 'm4a',
      filenamePattern: preset?.filenamePattern ?? DEFAULT_PATTERN,
      jobSheet: preset?.jobSheet ?? 'none',
      isDefault: preset?.isDefault ?? !this.presets.default,
      ...typedFields({ subject: DEFAULT_PATTERN, ...preset?.config }),
      password: '',
      token: '',
    };
  }

  private stateOf(draft: PresetDraft): PresetFormState {
    const { login } = this;
    const { place: valid, problems } = this.check(draft);
    if (valid || this.lastPlace?.targetType !== draft.targetType) this.lastPlace = valid;
    const place = this.lastPlace;
    const kind = kindOf(draft);
    const facts = this.sample();
    const hasNewLogin = login.importedKey ?? (place && login.unsavedFor(place).tokens.refreshToken);
    return {
      draft,
      fields: kind.fields(this.parts.platform),
      problems: { ...login.problems(draft, place), ...problems },
      held: login.held(draft, place),
      hostKey: place ? login.hostKeyFor(place) : null,
      preview: {
        fileName: fileNameFor(
          problems.filenamePattern === 'too-long' ? '' : draft.filenamePattern,
          facts,
          draft.format,
        ),
        subject: fillPattern(problems.subject === 'too-long' ? '' : draft.subject, facts),
      },
      isTestable: 'connect' in kind,
      isChanged: JSON.stringify(draft) !== JSON.stringify(this.saved) || login.forgotten.size > 0 || !!hasNewLogin,
    };
  }

  private sample(): Facts {
    const { library, settings, platform } = this.parts;
    const [newest] = library.state.getState().dictations;
    if (newest) return factsOf(newest, library);
    const createdAt = platform.clock.now();
    const name = defaultName('', createdAt).trim();
    return { name, createdAt, frames: 0, tags: [], details: settings.values.defaultDetails };
  }
}

function refuseProblems(problems: Problems, except: readonly string[] = []): void {
  const found = Object.entries(problems).filter(([field]) => !except.includes(field));
  if (found.length > 0) throw new AppError('invalid-input', found.map((pair) => pair.join(': ')).join(', '));
}
