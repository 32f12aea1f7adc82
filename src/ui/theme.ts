import { Appearance, type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { type Colors, palettes } from './tokens';

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** One listener for all. The web's `useColorScheme` subscribes at each render, so parts of a screen miss a change. */
export const useScheme = create<'light' | 'dark'>(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

export const useColors = (): Colors => palettes[useScheme()];

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** A style for each entry of a table. A browser applies a sheet's styles far faster than those made in a render. */
export function styleForEach<Name extends string, Value, Style extends TextStyle>(
  table: Record<Name, Value>,
  toStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(table).map(([name, value]) => [name, toStyle(value)] as const);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
