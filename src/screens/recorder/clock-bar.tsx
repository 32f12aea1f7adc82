import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FRAMES_PER_SECOND } from '@/core/audio/grid';
import type { Editor } from '@/core/editing/editor';
import { formatDuration, useMessages } from '@/i18n';
import { GUTTER, Icon, Line, space, Text, tones, useColors } from '@/ui';
import { useActivity } from '../shared/activity';
import { useActivityLook } from '../shared/activity-look';
import { useEngine } from '../shared/engine';
import { formatFrames } from '../shared/time';
import { useDrawn } from '../shared/use-drawn';
import { messages } from './messages';
import { usePlayhead } from './use-playhead';

/** Elapsed and total time. Its colour tells from across the room whether sound is being kept. */
export const ClockBar = memo(function ClockBar({ editor, small }: { editor: Editor; small: boolean }) {
  const t = useMessages(messages);
  const colors = useColors();
  const look = useActivityLook(useActivity(editor.dictationId));
  const seconds = usePlayhead(editor, FRAMES_PER_SECOND);
  const readTotal = () => formatFrames(editor.waveform().frames);
  useDrawn(editor.state, readTotal);
  const total = useDrawn(useEngine().recorder.state, readTotal);
  const { fill, ink } = tones[look && look.tone !== 'neutral' ? look.tone : 'plain'];

  return (
    <Line testID="clock-bar" style={[styles.bar, !small && styles.roomy, fill && { backgroundColor: colors[fill] }]}>
      <Text testID="elapsed-time" variant={small ? 'title' : 'clock'} color={ink} tabular style={styles.elapsed}>
        {formatDuration(seconds * 1000)}
      </Text>
      <View style={styles.end}>
        <Line gap="xs" style={styles.state}>
          {look && <Icon glyph={look.icon} color={ink} size={16} />}
          <Text testID="transport-state" variant="label" color={look ? ink : 'quiet'} maxScale={1.2} numberOfLines={1}>
            {look?.label ?? t.total}
          </Text>
        </Line>
        <Text testID="total-time" variant={small ? 'strong' : 'heading'} color={ink} maxScale={1.2} tabular>
          {total}
        </Text>
      </View>
    </Line>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
  roomy: { paddingVertical: space.sm },
  elapsed: { flexShrink: 0 },
  end: { flex: 1, alignItems: 'flex-end' },
  state: { maxWidth: '100%' },
});
