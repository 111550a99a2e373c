export const colors = {
  background: '#000000',
  surface: '#111113',
  raised: '#1C1C1E',
  control: '#2C2C2E',
  selectedControl: '#3A3A3C',
  border: '#FFFFFF1A',
  backdrop: '#000000B3',
  transparent: 'transparent',
  text: '#FFFFFF',
  dimmed: '#C7C7CC',
  secondary: '#98989F',
  onAccent: '#000000',
  amber: '#FF9F0A',
  green: '#32D74B',
  blue: '#409CFF',
  red: '#FF6961',
  span: '#6C6C72',
} as const;

/** From few participants working to nearly all. */
export const coverageShades = ['#3A3A3E', '#45454A', '#56565C', '#6C6C72', '#808087', '#94949B'];

export type ColorName = keyof typeof colors;
export type AccentName = 'amber' | 'green' | 'blue' | 'red';

/** Returns accent as a 15% fill with a 30% border. */
export function getTint(accent: AccentName): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: `${colors[accent]}26`, borderColor: `${colors[accent]}4D` };
}

export const spacing = { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xxl: 48 } as const;

export const radii = { sm: 6, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const fonts = { regular: 'SpaceMono-Regular', bold: 'SpaceMono-Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -1 },
  header: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  label: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  status: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  overline: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16, letterSpacing: 1.2 },
} as const;

export type TextVariant = keyof typeof typography;

/** Applies to clock digits and axis labels. All other text follows the system font scale. */
export const maxFontScales = { deviceClock: 1.15, clock: 1.75, wheel: 1.25, axis: 1.25 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const TRANSITION_MS = 200;
export const PRESSED_OPACITY = 0.65;
