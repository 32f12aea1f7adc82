import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each by itself, as `lucide-react-native/icons/play`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  solid?: boolean;
}

export const Icon = memo(function Icon({ glyph: Shape, color = 'ink', size = 22, solid }: IconProps) {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Shape color={ink} fill={solid ? ink : 'none'} size={size} strokeWidth={2.25} />
    </View>
  );
});
