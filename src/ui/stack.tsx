import { View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one below the other. */
export function Column({ gap = 'md', style, ...props }: StackProps) {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

/** Children side by side. With `wrap` they move to the next line when the space runs out. */
export function Line({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap', gap: space[gap] },
        style,
      ]}
      {...props}
    />
  );
}
