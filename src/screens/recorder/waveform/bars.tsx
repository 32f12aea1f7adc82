import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Range } from '@/core/editing/timeline';
import { type ColorName, useColors } from '@/ui';
import { BAR_PITCH, BAR_WIDTH, frameAt, type Scale, xOf } from './scale';

/** Bars are drawn this many ahead. In between, the picture only moves, which costs next to nothing. */
const REDRAW_BARS = 16;

/** The highest peak, from 0 to 255, between two frames. A new function means new sound. */
export type PeakReader = (from: number, to: number) => number;

interface BarsProps extends Range {
  peak: PeakReader;
  scale: Scale;
  color: ColorName;
  testID?: string;
}

/** A range of sound as bars. They stand on a fixed grid, so they keep their heights while they scroll. */
export function Bars({ from, to, peak, scale, color, testID }: BarsProps) {
  const { framesPerBar, height, width } = scale;
  const origin = Math.floor(frameAt(0, scale) / framesPerBar / REDRAW_BARS) * REDRAW_BARS;
  const count = Math.ceil(width / BAR_PITCH) + REDRAW_BARS + 1;
  const first = Math.max(origin, Math.round(from / framesPerBar));
  const end = Math.min(origin + count, Math.round(to / framesPerBar));
  if (first >= end) return null;

  return (
    <View testID={testID} style={[styles.layer, { transform: [{ translateX: xOf(origin * framesPerBar, scale) }] }]}>
      <BarPicture {...{ origin, count, first, end, framesPerBar, height, peak, color }} />
    </View>
  );
}

interface BarPictureProps extends Pick<BarsProps, 'peak' | 'color'>, Pick<Scale, 'framesPerBar' | 'height'> {
  origin: number;
  count: number;
  first: number;
  end: number;
}

const BarPicture = memo(function BarPicture(props: BarPictureProps) {
  const { origin, count, first, end, framesPerBar, height, peak, color } = props;
  const colors = useColors();
  let path = '';
  for (let bar = first; bar < end; bar++) {
    const half = Math.max(1, Math.round(((peak(bar * framesPerBar, (bar + 1) * framesPerBar) / 255) * height) / 2));
    path += `M${(bar - origin) * BAR_PITCH + BAR_WIDTH / 2} ${Math.round(height / 2) - half}v${2 * half}`;
  }
  return (
    <Svg width={count * BAR_PITCH} height={height}>
      <Path d={path} stroke={colors[color]} strokeWidth={BAR_WIDTH} />
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0 } });
