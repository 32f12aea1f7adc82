import { concatBytes } from '@/core/audio/bytes';
import { FRAME_SAMPLES, msToFrames } from '@/core/audio/grid';
import { toPcm16 } from '@/core/audio/pcm';
import { waveEnvelope } from '@/core/audio/wave';
import type { Transport } from '@/core/editing/transport';
import type { Engine } from '@/core/engine';
import { common, translate } from '@/i18n';

const KEYS: [MediaSessionAction, (transport: Transport) => Promise<void>][] = [
  ['play', (transport) => transport.play()],
  ['pause', (transport) => transport.pause()],
  ['seekbackward', (transport) => transport.skip(-1)],
  ['seekforward', (transport) => transport.skip(1)],
  ['previoustrack', (transport) => transport.skip(-1)],
  ['nexttrack', (transport) => transport.skip(1)],
];

/** Browsers give the media keys only to a page with a playing media element of more than five seconds. */
function silentTrackUrl(): string {
  const frames = msToFrames(6000);
  const { header, trailer } = waveEnvelope(frames, { title: '', createdAt: 0, chapters: [] });
  const file = concatBytes([header, toPcm16(new Float32Array(frames * FRAME_SAMPLES)), trailer]);
  return URL.createObjectURL(new Blob([file as Uint8Array<ArrayBuffer>], { type: 'audio/wav' }));
}

/** Headset buttons, media keys and the system's player act on the dictation that was last listened to. */
export function followPlayback(engine: Engine): void {
  const { mediaSession } = navigator;
  if (!mediaSession) return;
  let silence: HTMLAudioElement | undefined;

  function giveKeysTo(dictationId: string | null): void {
    for (const [action, press] of KEYS) {
      const onKey = (id: string) =>
        engine.inBackground(engine.editors.get(id).then(({ transport }) => press(transport)));
      mediaSession.setActionHandler(action, dictationId ? () => onKey(dictationId) : null);
    }
  }

  engine.player.state.subscribe(({ playing }) => {
    mediaSession.playbackState = playing ? 'playing' : 'paused';
    if (!playing) return silence?.pause();
    giveKeysTo(playing.dictationId);
    // Never the dictation's name: it shows on a locked screen.
    mediaSession.metadata ??= new MediaMetadata({ title: translate(common).appName });
    silence ??= Object.assign(new Audio(silentTrackUrl()), { loop: true });
    silence.play().catch(() => {});
  });

  // Some headsets send "play" as they connect, which would close the take.
  engine.recorder.state.subscribe(({ status }) => {
    if (status !== 'starting') return;
    giveKeysTo(null);
    mediaSession.playbackState = 'none';
    silence?.load();
  });
}
