/** The same in light and dark. */
const fixedColors = {
  heroStart: '#065D7A',
  heroEnd: '#0A7EA4',
  onHero: '#FFFFFF',
  heroShade: 'rgba(0, 0, 0, 0.24)',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
  markOrange: '#E8590C',
  markYellow: '#FFB547',
  scrim: '#000000',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  primary: '#0A7EA4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F1F6',
  onPrimaryContainer: '#065D7A',
  background: '#F4F6F8',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEFF1',
  onSurface: '#11181C',
  onSurfaceVariant: '#5B656C',
  outline: '#B9C0C5',
  outlineVariant: '#E1E3E5',
  success: '#1E7B34',
  successContainer: '#E4F4E7',
  warning: '#8A5300',
  warningContainer: '#FFF1D6',
  error: '#C62828',
  errorStrong: '#6B1414',
  errorContainer: '#FDE8E7',
  onError: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#6CC4E0',
  onPrimary: '#04303F',
  primaryContainer: '#16323C',
  onPrimaryContainer: '#88C8D8',
  background: '#111415',
  surface: '#1C2022',
  surfaceVariant: '#272C2F',
  onSurface: '#ECEDEE',
  onSurfaceVariant: '#9BA1A6',
  outline: '#4C555B',
  outlineVariant: '#2E3438',
  success: '#7BD08A',
  successContainer: '#18301D',
  warning: '#F5BE5B',
  warningContainer: '#372A10',
  error: '#FF8A85',
  errorStrong: '#D93636',
  errorContainer: '#3B1B1A',
  onError: '#3B1B1A',
};

/** The color pairs of badges, banners and avatars. */
export const tones = {
  info: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  selected: { foreground: 'onPrimary', background: 'primary' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
