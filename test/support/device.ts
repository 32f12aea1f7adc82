import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { onTestFinished } from 'vitest';
import { openEngine } from '@/core/engine';
import { nodePlatform } from '@/platform/node/platform';
import { TestClock } from './test-clock';

/** Settings under which the samples reach the take unchanged. */
export const PLAIN = { quality: 'wav', noiseReduction: false };

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'dictation-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export class ScriptedMicrophone {
  listener = null;
  refusal = null;

  async open(listener) {
    if (this.refusal) throw this.refusal;
    this.listener = listener;
    return { close: async () => void (this.listener = null) };
  }

  async say(samples, sampleRate = 44100, bufferLength = 4096) {
    for (let at = 0; at < samples.length && this.listener; at += bufferLength) {
      this.listener.onSamples(samples.subarray(at, at + bufferLength), sampleRate);
      await nextTurn();
    }
  }
}

/** The real engine on real files and SQLite, with a microphone and a clock that the test drives. */
export class Device {
  microphone = new ScriptedMicrophone();
  clock = new TestClock();
  engine = null;

  /** `adapt` may replace parts of the platform. */
  constructor(folder, adapt = (platform) => platform) {
    this.folder = folder;
    this.adapt = adapt;
  }

  static async open({ folder = scratchFolder(), settings = PLAIN, adapt } = {}) {
    const device = await new Device(folder, adapt).launch();
    onTestFinished(() => device.close());
    if (settings) await device.engine.settings.update(settings);
    return device;
  }

  async launch() {
    const { microphone, clock } = this;
    this.engine = await openEngine(this.adapt({ ...nodePlatform(this.folder), microphone, clock }));
    return this;
  }

  async close() {
    const { engine } = this;
    this.engine = null;
    await engine?.close();
  }

  async restart() {
    await this.close();
    await this.launch();
  }

  get notices() {
    return this.engine.notices.state.getState().notices;
  }

  /** A new dictation, open, with these takes one after the other. */
  async dictate(name, ...takes) {
    this.clock.time += 1000;
    const editor = await this.engine.editors.open((await this.engine.dictations.create(name)).id);
    for (const take of takes) await this.record(editor, take);
    return editor;
  }

  /** One take, from Record to Stop. */
  async record(editor, samples, { at = Infinity, mode = 'insert' } = {}) {
    this.clock.time += 1000;
    await editor.setMode(mode);
    await editor.transport.seek(at);
    await editor.transport.record();
    await this.microphone.say(samples);
    await editor.transport.stop();
  }

  /** The exported file's full path. */
  async export(editor, format) {
    return path.join(this.folder, (await this.engine.exporter.toFile(editor.dictationId, format)).path);
  }
}
