import { usePathname } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import type { Editor } from '@/core/editing/editor';
import { formatDuration, useMessages } from '@/i18n';
import { GUTTER, Icon, IconButton, KEY_HEIGHT, space, Text, tones, Touchable, useCovered, useScreenWidth } from '@/ui';
import { isCapturing, useActivity, useMovingValue } from '../shared/activity';
import { useActivityLook } from '../shared/activity-look';
import { attempt } from '../shared/attempt';
import { useDictation, useEngine } from '../shared/engine';
import { messages } from '../shared/messages';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { startRecording } from '../shared/start-recording';

/** While sound is recorded or played, leads back to its dictation from every other screen. */
export function ActivityBar() {
  const { take, playing } = useActivity();
  const pathname = usePathname();
  const dictationId = take?.dictationId ?? (playing?.kind === 'preview' ? undefined : playing?.dictationId);
  const covered = useCovered();
  if (dictationId === undefined) return null;
  return (covered || pathname !== recorderPath(dictationId)) && <Bar dictationId={dictationId} />;
}

function Bar({ dictationId }: { dictationId: string }) {
  const { editors, recorder, player } = useEngine();
  const t = useMessages(messages);
  const activity = useActivity(dictationId);
  const look = useActivityLook(activity);
  const dictation = useDictation(dictationId);
  const name = useCovered() ? t.dictation : dictation?.name;
  const narrow = useScreenWidth() < 375;
  const open = useOpenOverList();
  const seconds = useMovingValue(() => {
    const take = recorder.live();
    return Math.round((take ? take.at + take.frames : player.position()) / FRAMES_PER_SECOND);
  }, true);
  if (!look) return null;

  const { tone } = look;
  const { ink } = tones[tone];
  const press = (key: (editor: Editor) => unknown) => () => attempt(editors.get(dictationId).then(key));
  const paused = activity.take !== null && !isCapturing(activity.take.phase);

  return (
    <View testID="activity-bar" style={styles.bar}>
      <Touchable
        tone={tone}
        aria-label={`${look.label}: ${name}`}
        style={styles.link}
        onPress={() => open(recorderPath(dictationId))}
      >
        {!narrow && <Icon glyph={look.icon} color={ink} />}
        <View style={styles.words}>
          <Text variant="label" color={ink} maxScale={narrow ? 1 : 1.2} numberOfLines={1}>
            {look.label}
          </Text>
          <Text variant="small" color={ink} maxScale={narrow ? 1 : 1.2} numberOfLines={1}>
            {name}
          </Text>
        </View>
        <Text variant="heading" color={ink} maxScale={1.1} tabular>
          {formatDuration(seconds * 1000)}
        </Text>
      </Touchable>
      <IconButton
        solid
        tone={tone}
        icon={paused ? Circle : Pause}
        label={paused ? t.resume : t.pause}
        style={styles.key}
        onPress={press((editor) => (paused ? startRecording(editor) : editor.transport.pause()))}
      />
      <IconButton
        solid
        tone={tone}
        icon={Square}
        label={t.stop}
        style={styles.key}
        onPress={press(({ transport }) => transport.stop())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, minHeight: KEY_HEIGHT },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: GUTTER,
    paddingRight: space.md,
    borderRadius: 0,
  },
  words: { flex: 1 },
  key: { width: 52, borderRadius: 0 },
});
