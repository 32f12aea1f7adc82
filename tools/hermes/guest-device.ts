// Runs inside the VM.
import './phone-globals';
import type { MicrophoneListener, SpeakerListener } from '@/core/ports/audio';
import type { Files } from '@/core/ports/files';
import type { Platform } from '@/core/ports/platform';
import { away, revive } from './remote';

/** What `runWithPorts` hands to its entry. */
export interface WithPorts<Input> {
  ports: unknown[];
  input: Input;
}

const BUFFER_SAMPLES = 2048;

const nextTurn = () => new Promise<void>((resolve) => setImmediate(resolve));
const randomHex = () => Math.random().toString(16).slice(2, 14);

/** Real storage and a real decoder, and a microphone and speaker that the entry drives. No timers and no servers. */
export class GuestDevice {
  readonly platform: Platform;
  /** The buffers that the speaker has played. */
  readonly heard: Float32Array[] = [];
  private listener: MicrophoneListener | null = null;

  constructor(given: WithPorts<unknown>) {
    const [files, database, decoder] = given.ports.map(revive) as [Files, Platform['database'], Platform['decoder']];
    const open: Files['open'] = async (path) => {
      const reader = await files.open(path);
      // A scratch buffer would travel to Node and back for nothing.
      return { ...reader, read: (position, length) => reader.read(position, length) };
    };
    const ports: Partial<Platform> = {
      files: { ...files, open },
      database,
      decoder,
      microphone: {
        open: async (listener) => {
          this.listener = listener;
          return { close: async () => void (this.listener = null) };
        },
      },
      speaker: { open: async (listener) => this.speakerSession(listener) },
      network: { isOnline: async () => true, onChange: () => () => {} },
      cloudApps: { dropbox: {}, onedrive: {} },
      clock: { now: Date.now, after: () => () => {}, breathe: nextTurn },
      newId: () => `${randomHex()}-${randomHex()}`,
    };
    this.platform = ports as Platform;
  }

  async say(samples: Float32Array, sampleRate: number): Promise<void> {
    for (let at = 0; at < samples.length; at += BUFFER_SAMPLES) {
      this.listener?.onSamples(samples.subarray(at, at + BUFFER_SAMPLES), sampleRate);
      await nextTurn();
    }
  }

  private speakerSession(listener: SpeakerListener) {
    let [played, closed] = [0, false];
    return {
      enqueue: (samples: Float32Array) => {
        this.heard.push(samples.slice());
        setImmediate(() => {
          played += samples.length;
          if (!closed) listener.onBufferEnded();
        });
      },
      playedSamples: () => played,
      close: () => void (closed = true),
    };
  }
}

export interface Time {
  jsMs: number;
  /** In SQLite and the file system. */
  nativeMs: number;
}

export async function timed(work: () => unknown): Promise<Time> {
  const [start, before] = [Date.now(), { ...away }];
  await work();
  return { jsMs: Date.now() - start - (away.totalMs - before.totalMs), nativeMs: away.nativeMs - before.nativeMs };
}
