const light = {
  ground: '#FFFFFF',
  panel: '#F1F2F3',
  pressed: '#DCDEE1',
  rule: '#D3D5D9',
  ink: '#111214',
  quiet: '#585C63',
  faint: '#8A8E96',
  signal: '#FFD400',
  signalPressed: '#E0BA00',
  signalWash: '#FFF6C7',
  onSignal: '#111214',
  record: '#D50000',
  recordPressed: '#A80000',
  recordWash: '#FDECEB',
  onRecord: '#FFFFFF',
  danger: '#C00000',
  info: '#1B3FA0',
  infoWash: '#EAEFFC',
  done: '#0A6B38',
  scrim: '#11121499',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#0E0F11',
  panel: '#1D1F23',
  pressed: '#33363C',
  rule: '#34373D',
  ink: '#F5F6F7',
  quiet: '#A7ACB4',
  faint: '#70757E',
  signalWash: '#332C08',
  record: '#E0201B',
  recordWash: '#361413',
  danger: '#FF8078',
  info: '#93B2FF',
  infoWash: '#16203A',
  done: '#5FD08F',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, huge: 48 } as const;

export const GUTTER = space.lg;
export const RADIUS = 2;
export const HEAVY_RULE = 3;
/** The least size of anything that can be tapped. */
export const TARGET = 44;
export const KEY_HEIGHT = 56;
/** Lines of text and forms stop growing here. */
export const READING_WIDTH = 720;
/** From this window width, two panes stand side by side. */
export const WIDE_WINDOW = 900;
export const LIST_PANE_WIDTH = 380;
