import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Editor } from '@/core/editing/editor';
import type { Range } from '@/core/editing/timeline';
import { makeStyles, RADIUS, space, TARGET } from '@/ui';
import { usePlayhead } from '../use-playhead';
import { Bars } from './bars';
import { BAR_PITCH, frameAt, framesIn, type Scale, xOf } from './scale';
import { useScrub } from './use-scrub';
import { useWaveform } from './use-waveform';

const REDRAW_FRAMES = 16;
const MARK_SIZE = 8;
/** A thumb this near an end means that end. Just short of it, the next take would go in before the last words. */
const END_ZONE = space.md;

interface OverviewProps {
  editor: Editor;
  width: number;
  enabled: boolean;
}

/** The whole dictation at once, for long jumps. The waveform above offers the same to keyboards and screen readers. */
export const Overview = memo(function Overview({ editor, width, enabled }: OverviewProps) {
  const styles = useStyles();
  const { state, waveform, marks, take } = useWaveform(editor, REDRAW_FRAMES);
  const { frames, peak } = waveform;
  const framesPerBar = Math.max(1, (frames * BAR_PITCH) / width);
  const scale: Scale = {
    width,
    height: TARGET - 2 * space.sm,
    framesPerBar,
    centre: framesIn(width / 2, framesPerBar),
  };
  const scrub = useScrub(editor);
  const follow = ({ x }: { x: number }) =>
    scrub.moveTo(x < END_ZONE ? 0 : x > width - END_ZONE ? Infinity : frameAt(x, scale));
  const pan = usePanGesture({
    enabled,
    disableReanimated: true,
    minDistance: 0,
    onBegin: (event) => {
      scrub.begin();
      follow(event);
    },
    onUpdate: follow,
    onFinalize: scrub.end,
  });
  const { selection } = state;
  const spanOf = ({ from, to }: Range) => ({ left: xOf(from, scale), right: width - xOf(to, scale) });

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID="overview" collapsable={false} style={styles.overview}>
        {selection && <View style={[styles.span, styles.selection, spanOf(selection)]} />}
        <View style={styles.bars}>
          <Bars from={0} to={frames} peak={peak} scale={scale} color="faint" />
          {take && <Bars {...take} peak={peak} scale={scale} color="record" />}
        </View>
        {state.gaps.map((gap) => (
          <View key={gap.from} style={[styles.span, styles.gap, spanOf(gap)]} />
        ))}
        {marks.map(({ id, at }) => (
          <View key={id} style={[styles.mark, { left: Math.min(xOf(at, scale), width - MARK_SIZE) }]} />
        ))}
        {frames > 0 && <Marker editor={editor} scale={scale} />}
      </View>
    </GestureDetector>
  );
});

function Marker({ editor, scale }: { editor: Editor; scale: Scale }) {
  const styles = useStyles();
  const x = usePlayhead(editor, framesIn(1, scale.framesPerBar));
  return <View style={[styles.marker, { transform: [{ translateX: Math.min(x, scale.width - 3) }] }]} />;
}

const useStyles = makeStyles((colors) => ({
  overview: {
    height: TARGET,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
    cursor: 'pointer',
  },
  bars: { marginTop: space.sm, pointerEvents: 'none' },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  selection: { backgroundColor: colors.signal },
  gap: { borderBottomWidth: space.xs, borderColor: colors.danger },
  mark: {
    position: 'absolute',
    top: 0,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderLeftWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.signal,
  },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: colors.info },
}));
