import { Dimensions, Platform, type TextStyle, useWindowDimensions } from 'react-native';
import { styleForEach } from './theme';

/** Phones enlarge text themselves. A browser states the reader's wish as the page's font size. */
const browserScale = Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
const regular = family('Archivo_400Regular');
const semibold = family('Archivo_600SemiBold');
const heavy = family('Archivo_800ExtraBold');

/** Large type is legible already, so it grows less than small type. */
const variants = {
  clock: { fontFamily: heavy, size: 48, line: 52, maxScale: 1.1 },
  title: { fontFamily: heavy, size: 30, line: 36, maxScale: 1.2 },
  heading: { fontFamily: heavy, size: 20, line: 25, maxScale: 1.5 },
  strong: { fontFamily: semibold, size: 17, line: 22, maxScale: 2 },
  body: { fontFamily: regular, size: 16, line: 23, maxScale: 2 },
  bodyStrong: { fontFamily: semibold, size: 16, line: 23, maxScale: 2 },
  label: { fontFamily: semibold, size: 14, line: 18, maxScale: 2 },
  small: { fontFamily: regular, size: 14, line: 19, maxScale: 2 },
  caption: { fontFamily: semibold, size: 12, line: 15, maxScale: 1.3 },
};

export type TextVariant = keyof typeof variants;

const scaled = ({ fontFamily, size, line }: (typeof variants)[TextVariant], scale: number): TextStyle => ({
  fontFamily,
  fontSize: size * scale,
  lineHeight: line * scale,
});

const unscaled = styleForEach(variants, (variant) => scaled(variant, 1));

/** A style, and the props that limit its enlargement. */
export function typography(variant: TextVariant, maxScale = variants[variant].maxScale) {
  // Android limits the letters but not their line's height, so text at its limit is enlarged here instead.
  const atLimit = Platform.OS === 'android' && Dimensions.get('window').fontScale > maxScale;
  const scale = atLimit ? maxScale : Math.min(browserScale, maxScale);
  return {
    style: scale === 1 ? unscaled[variant] : scaled(variants[variant], scale),
    scaling: { allowFontScaling: !atLimit, maxFontSizeMultiplier: maxScale },
  };
}

const isLarge = ({ fontScale }: { fontScale: number }) => fontScale * browserScale >= 1.4;

/** True when text is so large that things which stand side by side should be stacked. */
export const useLargeText = (): boolean => isLarge(useWindowDimensions());

/** From this many letters, a word may not fit on a line. */
export const longWordLength = (): number => (isLarge(Dimensions.get('window')) ? 11 : 20);
