export const LIGHT_COLORS = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E2E6EC',
  inputBorder: '#8A93A1',
  fill: '#E9EDF2',
  text: '#1B1B33',
  textSecondary: '#5B6472',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryText: '#1D4ED8',
  primarySubtle: '#E8EFFE',
  danger: '#B91C1C',
  dangerSubtle: '#FDECEC',
  warning: '#92400E',
  warningSubtle: '#FEF3C7',
  success: '#166534',
  successSubtle: '#DCFCE7',
};

export const DARK_COLORS = {
  background: '#151718',
  surface: '#202427',
  border: '#32383E',
  inputBorder: '#8A93A1',
  fill: '#2A2F33',
  text: '#ECEDEE',
  textSecondary: '#A3AAB1',
  primary: '#7AA7FF',
  onPrimary: '#0B1633',
  primaryText: '#9DBEFF',
  primarySubtle: '#1E2B47',
  danger: '#FCA5A5',
  dangerSubtle: '#42201F',
  warning: '#FCD34D',
  warningSubtle: '#3D3012',
  success: '#86EFAC',
  successSubtle: '#14351F',
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  brand: LIGHT_COLORS.primary,
  scrim: 'rgba(10, 12, 20, 0.55)',
  flash: '#FCD34D',
};

export const SEVERITY_COLORS = {
  low: { background: '#0A7EA4', text: '#FFFFFF' },
  medium: { background: '#F59E0B', text: '#1B1B33' },
  high: { background: '#DC2626', text: '#FFFFFF' },
};

export const DRAWING_COLORS = [
  { label: 'Red', value: '#DC2626' },
  { label: 'Blue', value: '#2563EB' },
  { label: 'Green', value: '#16A34A' },
];

/** Names of the theme colours that a badge, banner or icon tile of each tone uses. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  primary: { foreground: 'primaryText', background: 'primarySubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { input: 10, button: 12, card: 14, sheet: 22, pill: 999 };
export const SIZES = { touchTarget: 44, button: 52, maxContentWidth: 680 };
export const FLOATING_SHADOW = '0 4px 16px rgba(15, 23, 42, 0.18)';
export const MOTION_DURATION_MS = 200;

/** Centres a column with the screen margin, and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
};
