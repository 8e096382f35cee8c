export const COLORS = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E2E6EC',
  fill: '#E9EDF2',
  text: '#1B1B33',
  textSecondary: '#5B6472',
  primary: '#2563EB',
};

export const TONES = {
  neutral: { color: COLORS.textSecondary, background: COLORS.fill },
  primary: { color: '#1D4ED8', background: '#E8EFFE' },
  danger: { color: '#B91C1C', background: '#FDECEC' },
  warning: { color: '#92400E', background: '#FEF3C7' },
  success: { color: '#166534', background: '#DCFCE7' },
};

export const SEVERITY_STYLES = {
  high: { fill: '#DC2626', onFill: COLORS.surface, tone: TONES.danger },
  medium: { fill: '#F59E0B', onFill: COLORS.text, tone: TONES.warning },
  low: {
    fill: '#0A7EA4',
    onFill: COLORS.surface,
    tone: { color: '#075E7B', background: '#E0F2F7' },
  },
};

export const STATUS_TONES = {
  planned: TONES.neutral,
  in_progress: TONES.primary,
  completed: TONES.success,
};

// Lengths are PDF points.
export const TEXT_STYLES = {
  title: { font: 'bold', size: 26, lineHeight: 32, color: COLORS.text },
  subtitle: { font: 'regular', size: 13, lineHeight: 19, color: COLORS.textSecondary },
  heading: { font: 'bold', size: 16, lineHeight: 22, color: COLORS.text },
  rowTitle: { font: 'semiBold', size: 13, lineHeight: 18, color: COLORS.text },
  body: { font: 'regular', size: 10, lineHeight: 14.5, color: COLORS.text },
  bodyStrong: { font: 'semiBold', size: 10, lineHeight: 14.5, color: COLORS.text },
  bodySecondary: { font: 'regular', size: 10, lineHeight: 14.5, color: COLORS.textSecondary },
  label: { font: 'semiBold', size: 8.5, lineHeight: 13, color: COLORS.textSecondary },
  caption: { font: 'regular', size: 8.5, lineHeight: 13, color: COLORS.textSecondary },
};

export const PAGE_MARGINS = { top: 44, right: 44, bottom: 56, left: 44 };
export const CARD_RADIUS = 8;
