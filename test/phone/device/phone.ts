import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFailed, onTestFinished } from 'vitest';
import { AppProcess } from './app-process';
import { AudioHardware, type Sound } from './audio-hardware';
import type { Os } from './bundle';
import { Screen } from './screen';

/** How long an app that has left the screen may go on by itself. */
const GRACE_MS = 5000;

/** The system around the app. It outlasts the app's process, and its clock can be moved on. */
export class Phone extends EventEmitter {
  readonly folder = mkdtempSync(join(tmpdir(), 'dictation phone '));
  readonly documents = join(this.folder, 'Documents');
  readonly cache = join(this.folder, 'Caches');
  readonly iCloud = join(this.folder, 'iCloud');
  readonly audio = new AudioHardware(this);
  readonly screen = new Screen(this);
  /** Crashes, errors on the console, and calls that a native module would refuse with a crash. */
  readonly faults: unknown[] = [];
  readonly startedAt = Date.now();
  app: AppProcess | null = null;
  inFront = false;
  graceEndsAt = 0;
  /** Stops timers in the background where the system would let them run. */
  holdsTimers = false;
  /** Android takes the request for the uploads' service and then refuses it, as when its daily time is used up. */
  refusesServiceLate = false;

  language = 'en-US';
  freeBytes = 10e9;
  battery = 0.8;
  online = true;
  /** The server on loopback that answers for every host on the internet. */
  provider: string | null = null;
  /** What the user says when the system asks, and what they have said so far. */
  readonly answers = { microphone: true, notifications: true, identity: true };
  readonly granted: { microphone?: boolean; notifications?: boolean } = {};
  readonly awakeTags = new Set<string>();
  readonly keychain = new Map<string, object>();
  readonly notifications: { title: string; body: string }[] = [];
  readonly shared: { name: string; mimeType: string; bytes: Buffer }[] = [];
  hasMailAccount = true;
  readonly mails: { recipients: string[]; subject: string; attachments: string[]; bytes: Buffer[] }[] = [];
  /** The path that the user chooses in a file or folder picker. Null cancels it. */
  picks: string | null = null;
  launchUrl: string | null = null;
  hiddenInSwitcher = false;
  quickActions: { id: string; title: string }[] = [];
  /** What the app has asked of background fetch. */
  fetchSchedule: Record<string, unknown> | null = null;

  private skipped = 0;
  private readonly pump = setInterval(() => this.tick(), 5);

  constructor(readonly os: Os) {
    super();
    for (const folder of [this.documents, this.cache]) mkdirSync(folder);
    let shown = '';
    onTestFailed(() => console.log(shown, this.faults.slice(0, 3)));
    onTestFinished(() => {
      shown = this.screen.describe();
      clearInterval(this.pump);
      this.kill();
      rmSync(this.folder, { recursive: true, force: true });
      expect(this.faults).toEqual([]);
    });
  }

  now() {
    return Date.now() + this.skipped;
  }

  /** The user taps the app's icon, or unlocks the phone with the app in front. */
  async open() {
    this.inFront = true;
    this.app ??= new AppProcess(this);
    this.emit('front');
    await this.screen.shown();
    await this.nextFrame();
    expect(this.faults).toEqual([]);
  }

  /** The user locks the phone or goes to another app. */
  async leave() {
    this.inFront = false;
    this.graceEndsAt = this.now() + GRACE_MS;
    this.emit('back');
    await this.settle();
  }

  /** The system's periodic wake-up. Only Android starts an app that is not running. */
  async wakeUp() {
    if (!this.fetchSchedule) return;
    if (this.os === 'android' && !this.fetchSchedule.stopOnTerminate) this.app ??= new AppProcess(this);
    this.emit('fetch');
    await this.settle();
  }

  kill() {
    this.app?.kill();
    this.app = null;
    this.inFront = false;
  }

  /** Subscribes a native module to the system for as long as its process lives. */
  follow(app: AppProcess, event: string, listener: (...args) => void) {
    this.setMaxListeners(0).on(event, listener);
    app.onKill(() => this.off(event, listener));
  }

  setOnline(online: boolean) {
    this.online = online;
    this.emit('network');
  }

  ask(permission: 'microphone' | 'notifications') {
    if (!this.inFront) this.faults.push(new Error(`Asked for the ${permission} from the background`));
    return (this.granted[permission] ??= this.answers[permission]);
  }

  /** Lets time go by, much faster than it does, with `sound` in the room. */
  async pass(seconds: number, sound?: Sound, step = 0.5) {
    for (let left = seconds; left > 1e-6; left -= step) {
      const length = Math.min(step, left);
      if (sound) this.audio.hear(length, sound);
      this.skipped += Math.round(length * 1000);
      this.tick();
      await this.settle();
    }
  }

  nextFrame() {
    return this.pass(1 / 60);
  }

  /** Gives the app's thread a few turns. */
  async settle() {
    for (let turn = 0; turn < 20; turn++) await nextTurn();
  }

  private tick() {
    this.emit('tick');
    this.app?.tick();
  }
}

export async function openPhone(os: Os, prepare?: (phone: Phone) => void) {
  const phone = new Phone(os);
  prepare?.(phone);
  await phone.open();
  return phone;
}
