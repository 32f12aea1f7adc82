import pLimit from 'p-limit';
import { AudioContext } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/core/audio/grid';

const inTurn = pLimit(1);

/** Kept between uses, because each one starts a JavaScript runtime of its own. */
let shared: AudioContext | undefined;
let users = 0;

function discard(context: AudioContext): Promise<void> {
  shared = undefined;
  return context.close();
}

/** On Android a suspended context never starts again once a headset has come or gone. A new one does. */
async function resume(): Promise<AudioContext> {
  const isNew = !shared;
  const context = (shared ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
  try {
    await context.resume();
    return context;
  } catch (error) {
    await discard(context);
    if (isNew) throw error;
    return resume();
  }
}

/** A running audio context, until `closeOutput`. Uses may overlap, as when one seek overtakes another. */
export function openOutput(): Promise<AudioContext> {
  return inTurn(async () => {
    const context = await resume();
    users++;
    return context;
  });
}

export function closeOutput(): Promise<void> {
  return inTurn(async () => {
    if (--users > 0 || !shared) return;
    // The library skips suspending a context that the system has stopped or is restarting, and leaves its output open.
    await (shared.state === 'running' ? shared.suspend() : discard(shared));
  });
}
