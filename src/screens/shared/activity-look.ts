import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { defineMessages, useFormats, useMessages } from '@/i18n';
import type { Glyph, Tone } from '@/ui';
import type { Activity, TakePhase } from './activity';

const messages = defineMessages({
  starting: { en: 'Starting…', de: 'Startet …' },
  recording: { en: 'Recording', de: 'Aufnahme läuft' },
  waiting: { en: 'Waiting for voice', de: 'Wartet auf Sprache' },
  paused: { en: 'Paused', de: 'Pausiert' },
  autoPaused: { en: 'Paused by silence', de: 'Pause nach Stille' },
  saving: { en: 'Saving…', de: 'Speichert …' },
  playing: { en: 'Playing', de: 'Wiedergabe' },
  rewinding: { en: (speed: string) => `Rewinding ${speed}×`, de: (speed: string) => `Rücklauf ${speed}×` },
  forwarding: { en: (speed: string) => `Forwarding ${speed}×`, de: (speed: string) => `Vorlauf ${speed}×` },
});

/** Only sound that is being kept is red. */
const TAKE_LOOKS: Record<TakePhase, { tone: Tone; icon: Glyph }> = {
  starting: { tone: 'neutral', icon: Mic },
  recording: { tone: 'record', icon: Mic },
  waiting: { tone: 'primary', icon: Ear },
  paused: { tone: 'inverse', icon: Pause },
  autoPaused: { tone: 'inverse', icon: Pause },
  saving: { tone: 'neutral', icon: Mic },
};

/** The word, pictogram and colour of an activity, the same on every screen. */
export function useActivityLook({ take, playing }: Activity): { label: string; tone: Tone; icon: Glyph } | null {
  const t = useMessages(messages);
  const format = useFormats();
  if (take) return { label: t[take.phase], ...TAKE_LOOKS[take.phase] };
  if (!playing) return null;
  const winding = playing.speed < 0 ? t.rewinding : t.forwarding;
  const label = playing.kind === 'wind' ? winding(format.number(Math.abs(playing.speed))) : t.playing;
  return { label, tone: 'neutral', icon: AudioLines };
}
