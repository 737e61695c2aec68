import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export const colors = {
  screenBackground: '#120905',
  screenBackgroundTransparent: '#12090500',
  surface: '#1f130c',
  surfaceTransparent: '#1f130c00',
  surfaceRaised: '#2b1f16',
  navigationBar: '#170d08',
  divider: '#ffffff14',
  pressedOverlay: '#ffffff0d',
  skeleton: '#a89a8833',
  primaryAction: '#e69c3a',
  primaryText: '#ece3d6',
  secondaryText: '#a89a88',
  /** For chevrons and unlit symbols. Its contrast is too low for text. */
  inactiveIcon: '#7d7062',
  statusSuccess: '#4ade80',
  statusWarning: '#facc15',
  statusDanger: '#f87171',
  chartSeries: ['#e69c3a', '#60a5fa', '#4ade80', '#fb923c', '#c084fc'],
} as const;

export const artworkColors = {
  paintHighlight: '#8a5a26',
  paint: '#6b431d',
  paintShade: '#3f2814',
  paintShadow: '#22150c',
  outline: '#ffd391',
  glassShadow: '#0c0705',
  glassHighlight: '#33241a',
  shadow: '#050302',
  handle: '#c98a38',
  headlight: '#fff2d9',
  tailLight: '#ef4444',
  tyre: '#0b0604',
  tyreEdge: '#3a2a1e',
  brakeDisc: '#241810',
  rim: '#bfa98c',
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

function createToneColors(hexColor: string): ToneColors {
  return { foreground: hexColor, background: `${hexColor}1f`, border: `${hexColor}66` };
}

export const toneColors: Readonly<Record<Tone, ToneColors>> = {
  neutral: createToneColors(colors.secondaryText),
  accent: createToneColors(colors.primaryAction),
  success: createToneColors(colors.statusSuccess),
  warning: createToneColors(colors.statusWarning),
  danger: createToneColors(colors.statusDanger),
};

export const spacing = {
  /** Between two lines of text in one block. */
  line: 2,
  tiny: 4,
  small: 8,
  gap: 12,
  card: 14,
  screen: 16,
  large: 24,
} as const;

export const radii = { iconTile: 10, card: 14, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  row: 48,
  button: 52,
  iconTile: 36,
  badgeIcon: 14,
  smallIcon: 18,
  icon: 20,
  largeIcon: 24,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const typography = {
  numeral: { fontSize: 72, lineHeight: 80, fontWeight: '200', fontVariant: ['tabular-nums'] },
  title: { fontSize: 32, lineHeight: 39, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  value: { fontSize: 18, lineHeight: 23, fontWeight: '700', fontVariant: ['tabular-nums'] },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  secondary: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
  caption: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '500',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const cardSurface = {
  backgroundColor: colors.surface,
  borderRadius: radii.card,
  borderCurve: 'continuous',
} satisfies ViewStyle;

export const topDivider = {
  borderTopWidth: StyleSheet.hairlineWidth,
  borderTopColor: colors.divider,
} satisfies ViewStyle;
