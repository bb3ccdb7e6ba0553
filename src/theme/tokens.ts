const light = {
  page: '#F6F8F7',
  card: '#FFFFFF',
  inset: '#EEF2F0',
  line: '#E1E7E4',
  /** The edge of an input, which has to stand out more than a hairline. */
  outline: '#C3CEC8',
  heading: '#111827',
  body: '#374151',
  quiet: '#5B6472',
  action: '#047857',
  onAction: '#FFFFFF',
  greenTint: '#D1FAE5',
  green: '#065F46',
  blueTint: '#DBEAFE',
  blue: '#1D4ED8',
  warningTint: '#FEF3C7',
  warning: '#92400E',
  dangerTint: '#FEE2E2',
  danger: '#B91C1C',
  neutralTint: '#EEF2F0',
  neutral: '#5B6472',
  stripFree: '#BBF2D9',
  stripBooked: '#64748B',
  tileBooked: '#E2E8F0',
  scrim: 'rgba(11, 31, 26, 0.4)',
  /** The countdown card and the scanner are dark in both themes. */
  night: '#0B1F1A',
  nightVeil: 'rgba(255, 255, 255, 0.14)',
  nightHeading: '#FFFFFF',
  nightBody: '#D1DAD6',
  nightLabel: '#6EE7B7',
  nightAction: '#34D399',
  onNightAction: '#062A1E',
  brand: '#065F46',
  badge: '#B91C1C',
  /** For what must not follow the theme: QR codes and printed pages. */
  paper: '#FFFFFF',
  ink: '#111827',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0B0F0E',
  card: '#161B1A',
  inset: '#1F2625',
  line: '#2A312F',
  outline: '#414B48',
  heading: '#F9FAFB',
  body: '#E5E7EB',
  quiet: '#9CA3AF',
  action: '#34D399',
  onAction: '#062A1E',
  greenTint: '#113322',
  green: '#6EE7B7',
  blueTint: '#172554',
  blue: '#93C5FD',
  warningTint: '#3A2A0A',
  warning: '#FCD34D',
  dangerTint: '#3F1515',
  danger: '#FCA5A5',
  neutralTint: '#1F2625',
  neutral: '#9CA3AF',
  stripFree: '#1D523C',
  stripBooked: '#8B98A9',
  tileBooked: '#2A3340',
  scrim: 'rgba(2, 12, 9, 0.62)',
  night: '#0F2A22',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A tone names a text colour, and `${tone}Tint` is the ground that it passes WCAG AA on. */
export type Tone = 'green' | 'blue' | 'warning' | 'danger' | 'neutral';

export const space = { 1: 4, 2: 8, 3: 12, 4: 16, 6: 24, 8: 32 };
export const corner = { tile: 8, control: 12, panel: 16, sheet: 24, pill: 999 };
export const size = { touch: 44, button: 48, column: 520, tabBar: 68 };

export const shadow = {
  panel: '0 1px 3px rgba(17, 24, 39, 0.05)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.16)',
  glow: '0 6px 16px rgba(4, 120, 87, 0.35)',
};

const font = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const textStyles = {
  display: { fontFamily: font.bold, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: font.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;
