import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleForEach } from './theme';
import { space } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one below the other. */
export function Column({ gap = 'md', style, ...props }: StackProps) {
  return <View style={[gaps[gap], style]} {...props} />;
}

/** Children side by side. With `wrap` they move to the next line when the space runs out. */
export function Line({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <View style={[styles.line, wrap && styles.wrap, gaps[gap], style]} {...props} />;
}

const gaps = styleForEach(space, (gap) => ({ gap }));

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, wrap: { flexWrap: 'wrap' } });
