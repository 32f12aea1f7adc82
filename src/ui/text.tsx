import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { hyphenate } from '@/i18n';
import { makeStyles, styleForEach } from './theme';
import type { ColorName } from './tokens';
import { longWordLength, type TextVariant, typography } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Figures of one width, for times and sizes. */
  tabular?: boolean;
  /** Makes this a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
  /** Limits enlargement where the space is fixed. */
  maxScale?: number;
}

const breakable = (part: ReactNode) => (typeof part === 'string' ? hyphenate(part, longWordLength()) : part);

export function Text({ variant = 'body', color = 'ink', tabular, level, maxScale, style, ...props }: TextProps) {
  const inks = useInks();
  const type = typography(variant, maxScale);
  const words = Array.isArray(props.children) ? props.children.map(breakable) : breakable(props.children);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...type.scaling}
      style={[styles.text, type.style, inks[color], tabular && styles.tabular, style]}
      // Android ignores soft hyphens otherwise.
      android_hyphenationFrequency={words === props.children ? undefined : 'normal'}
      {...props}
    >
      {words}
    </NativeText>
  );
}

const useInks = makeStyles((colors) => styleForEach(colors, (color) => ({ color })));

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 }, tabular: { fontVariant: ['tabular-nums'] } });
