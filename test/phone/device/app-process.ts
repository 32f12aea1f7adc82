import { Script } from 'node:vm';
import { installNativeModules } from '../native';
import { bundlePath, bundleText, type Os } from './bundle';
import type { Phone } from './phone';
import { newRealm } from './realm';

const scripts = new Map<Os, Script>();

function scriptOf(os: Os) {
  if (!scripts.has(os)) scripts.set(os, new Script(bundleText(os), { filename: bundlePath(os) }));
  return scripts.get(os)!;
}

/** One life of the app: its JavaScript thread, its timers, and the native modules that it has loaded. */
export class AppProcess {
  readonly realm = newRealm();
  /** React Native's modules and Expo's, by name. */
  readonly turboModules: Record<string, object> = {};
  readonly expoModules: Record<string, object> = {};
  readonly callable: Record<string, () => Record<string, (...args) => void>> = {};
  readonly headlessTasks = new Set<number>();
  /** What entitles the process to run in the background: audio, a service, or time that the system has granted. */
  readonly keptAliveBy = new Set<string>();
  alive = true;
  openedDatabases = 0;
  private readonly timers = new Map<number, { due: number; every?: number; run(): void }>();
  private lastTimer = 0;
  private readonly held: (() => void)[] = [];
  private readonly cleanUps: (() => void)[] = [];

  constructor(readonly phone: Phone) {
    this.installTime();
    installNativeModules(this);
    scriptOf(phone.os).runInContext(this.realm);
  }

  /** iOS suspends an app in the background, and Android freezes it, unless something keeps it alive. */
  get suspended() {
    return !this.phone.inFront && this.keptAliveBy.size === 0 && this.phone.now() >= this.phone.graceEndsAt;
  }

  /** JavaTimerManager.kt: no timer fires while the activity is paused, unless a headless task runs. */
  get timersFrozen() {
    if (this.phone.inFront) return false;
    return this.suspended || this.phone.holdsTimers || (this.phone.os === 'android' && this.headlessTasks.size === 0);
  }

  /** Runs `task` on the JavaScript thread, after all that was posted before it. */
  post(task: () => void) {
    this.held.push(task);
    setImmediate(() => this.runNext());
  }

  /** A native function that answers with a promise. */
  later<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      (async () => (this.alive ? work() : undefined))().then(
        (result) => this.post(() => resolve(result)),
        (error) => this.post(() => reject(error)),
      );
    });
  }

  /** Turns each function into one that answers later. */
  promised<Functions extends object>(functions: Functions): Functions {
    const entries = Object.entries(functions).map(([name, work]) => [
      name,
      (...args) => this.later(() => work(...args)),
    ]);
    return Object.fromEntries(entries);
  }

  /** An event of one of React Native's modules. */
  emit(name: string, event?: unknown) {
    this.post(() => this.callable.RCTDeviceEventEmitter().emit(name, event));
  }

  tick() {
    for (let count = this.held.length; count > 0; count--) setImmediate(() => this.runNext());
    if (this.timersFrozen) return;
    const now = this.phone.now();
    for (const [id, timer] of this.timers) {
      if (timer.due > now) continue;
      timer.due = timer.every === undefined ? Infinity : now + timer.every;
      this.post(() => {
        if (timer.every === undefined ? this.timers.delete(id) : this.timers.has(id)) timer.run();
      });
    }
  }

  onKill(cleanUp: () => void) {
    this.cleanUps.push(cleanUp);
  }

  kill() {
    this.alive = false;
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
  }

  private runNext() {
    if (!this.alive || this.suspended) return;
    try {
      this.held.shift()?.();
    } catch (error) {
      this.phone.faults.push(error);
    }
  }

  private installTime() {
    const { realm, phone, timers } = this;
    const schedule = (run, delay = 0, args, every?) => {
      timers.set(++this.lastTimer, { due: phone.now() + delay, every, run: () => run(...args) });
      return this.lastTimer;
    };
    const clear = (id) => void timers.delete(id);
    const sinceStart = () => phone.now() - phone.startedAt;
    Object.assign(realm, {
      setTimeout: (run, delay, ...args) => schedule(run, delay, args),
      setInterval: (run, delay = 0, ...args) => schedule(run, delay, args, delay),
      requestAnimationFrame: (run) => schedule(() => run(sinceStart()), 16, []),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      nativePerformanceNow: sinceStart,
      Date: new Proxy(realm.Date, {
        construct: (Date, args, target) => Reflect.construct(Date, args.length > 0 ? args : [phone.now()], target),
      }),
    });
    realm.Date.now = () => phone.now();
  }
}
