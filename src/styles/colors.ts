export const colors = {
  background: '#000000',
  surface: '#131313',
  surfaceRaised: '#171717',
  control: '#222222',
  controlActive: '#2a2a2a',
  controlSelected: '#383838',
  divider: '#1a1a1a',
  border: '#242424',
  borderStrong: '#666666',

  textStrong: '#ffffff',
  text: '#ededed',
  textBody: '#cccccc',
  textMuted: '#9a9a9a',
  placeholder: '#858585',

  primary: '#f2f2f2',
  onPrimary: '#0a0a0a',
  brand: '#2fe08f',
  brandFill: '#19402e',
  brandSurface: '#082418',
  link: '#54afff',
  linkSurface: '#0d1c29',
  warning: '#fbbf24',
  warningSurface: '#231b05',
  error: '#ff6b6b',
  errorFill: '#b92b2b',
  errorSurface: '#291111',

  pressedOverlay: 'rgba(255, 255, 255, 0.07)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs for status chips and notices. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  info: { foreground: 'link', background: 'linkSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  success: { foreground: 'brand', background: 'brandSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Each has a contrast ratio of at least 4.5 with `colors.textStrong`. */
export const monogramColors = [
  '#3b5bdb',
  '#c2255c',
  '#0b7285',
  '#6741d9',
  '#237a35',
  '#c9400b',
  '#9c36b5',
  '#1864ab',
] as const;
