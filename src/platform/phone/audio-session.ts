import pLimit from 'p-limit';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

type Use = 'recording' | 'playback';

/** Only the playback category is sure to use the loudspeaker, and a Bluetooth headset's better profile. */
const OPTIONS: Record<Use, SessionOptions> = {
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  },
  playback: { iosCategory: 'playback', iosMode: 'spokenAudio', iosOptions: [] },
};

const inTurn = pLimit(1);
const claims = new Set<{ use: Use }>();

/** Takes iOS's audio session or Android's audio focus. Resolves with the function that gives it back. */
export function claimAudio(use: Use, onInterrupted: () => void): Promise<() => Promise<void>> {
  return inTurn(async () => {
    const recording = use === 'recording' || [...claims].some((claim) => claim.use === 'recording');
    AudioManager.setAudioSessionOptions(OPTIONS[recording ? 'recording' : 'playback']);
    await AudioManager.setAudioSessionActivity(true);
    // A second request for Android's focus would take it from the first, as an interruption.
    if (claims.size === 0) AudioManager.observeAudioInterruptions(recording ? 'gainTransientExclusive' : 'gain');
    const claim = { use };
    claims.add(claim);
    const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') onInterrupted();
    });
    return () => {
      interruptions.remove();
      return inTurn(async () => {
        if (!claims.delete(claim) || claims.size > 0) return;
        AudioManager.observeAudioInterruptions(false);
        // iOS refuses while a call holds the session, which is then not ours anyway.
        await AudioManager.setAudioSessionActivity(false).catch(() => {});
      });
    };
  });
}
