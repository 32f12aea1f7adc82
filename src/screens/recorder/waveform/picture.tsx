import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import type { Range } from '@/core/editing/timeline';
import { useMessages } from '@/i18n';
import { Icon, makeStyles, space, Text } from '@/ui';
import { messages } from '../messages';
import { usePlayhead } from '../use-playhead';
import { Bars } from './bars';
import { Flags } from './flags';
import { Ruler, RULER_HEIGHT } from './ruler';
import { framesIn, type Scale, xOf } from './scale';
import { useWaveform } from './use-waveform';

const HANDLE = 20;

/** The waveform around the playhead. It is the only part of the screen that renders at every drawn frame. */
export function Picture({ editor, ...size }: { editor: Editor } & Omit<Scale, 'centre'>) {
  const styles = useStyles();
  const t = useMessages(messages);
  const { state, waveform, marks, take } = useWaveform(editor, size.framesPerBar / 2);
  const halfPoint = framesIn(0.5, size.framesPerBar);
  const centre = usePlayhead(editor, halfPoint) * halfPoint;
  const scale = { ...size, centre, height: size.height - RULER_HEIGHT - 2 * space.xs };
  const { selection, gaps, mode, frames } = state;
  const { peak, replacedPeak } = waveform;

  // What an insertion pushes ahead of itself stands still on the screen, so it is drawn where it was.
  const pushedBy = take && mode === 'insert' ? take.to - take.from : 0;
  const restPeak = useMemo(() => (from: number, to: number) => peak(from + pushedBy, to + pushedBy), [peak, pushedBy]);
  const atRisk = mode === 'overwrite' && !selection;

  return (
    <View aria-hidden style={styles.picture}>
      {take && <Span range={take} scale={scale} style={styles.take} />}
      {gaps.map((gap) => (
        <Span key={gap.from} range={gap} scale={scale} style={styles.gap} testID="gap">
          <Text variant="caption" color="danger" numberOfLines={1}>
            {t.gap}
          </Text>
        </Span>
      ))}
      {selection && <Span range={selection} scale={scale} style={styles.selection} />}
      <View style={styles.bars}>
        {take ? (
          <>
            <Bars from={0} to={take.from} peak={peak} scale={scale} color="ink" />
            {mode === 'overwrite' && (
              <Bars {...take} peak={replacedPeak} scale={scale} color="faint" testID="replaced" />
            )}
            <Bars {...take} peak={peak} scale={scale} color="record" testID="take" />
            <Bars
              from={take.to - pushedBy}
              to={frames}
              peak={restPeak}
              scale={mode === 'insert' ? { ...scale, centre: take.from } : scale}
              color={atRisk ? 'faint' : 'ink'}
            />
          </>
        ) : (
          <>
            <Bars from={0} to={frames} peak={peak} scale={scale} color="ink" />
            {selection && <Bars {...selection} peak={peak} scale={scale} color="onSignal" />}
          </>
        )}
      </View>
      <Flags marks={marks} scale={scale} />
      <View style={styles.baseline} />
      <Ruler scale={scale} />
      {selection &&
        (['from', 'to'] as const).map((end) => (
          <View key={end} style={[styles.edge, { transform: [{ translateX: xOf(selection[end], scale) }] }]}>
            <View style={[styles.handle, end === 'to' && styles.endHandle]}>
              <Icon glyph={GripVertical} color="ground" size={HANDLE - 4} />
            </View>
          </View>
        ))}
      <View style={[styles.playhead, (take !== null || atRisk) && styles.redPlayhead]} />
    </View>
  );
}

function Span({ range, scale, style, ...props }: { range: Range; scale: Scale } & ViewProps) {
  const left = Math.max(0, xOf(range.from, scale));
  const right = Math.min(scale.width, xOf(range.to, scale));
  return right > left && <View style={[style, { left, width: Math.max(2, right - left) }]} {...props} />;
}

const useStyles = makeStyles((colors) => {
  const band = { position: 'absolute', top: 0, bottom: RULER_HEIGHT } as const;
  return {
    picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    bars: { marginTop: space.xs },
    baseline: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: RULER_HEIGHT,
      height: 1,
      backgroundColor: colors.rule,
    },
    take: { ...band, backgroundColor: colors.recordWash },
    gap: {
      ...band,
      alignItems: 'center',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.danger,
      backgroundColor: colors.recordWash,
    },
    selection: { ...band, backgroundColor: colors.signal },
    edge: { ...band, left: -1, width: 2, backgroundColor: colors.ink },
    handle: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: HANDLE,
      height: HANDLE + 8,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.ink,
    },
    endHandle: { top: 'auto', right: 'auto', bottom: 0, left: 0 },
    playhead: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: '50%',
      width: 3,
      marginLeft: -1.5,
      backgroundColor: colors.info,
    },
    redPlayhead: { backgroundColor: colors.record },
  };
});
