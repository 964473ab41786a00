// Every text colour has a contrast of at least 4.5 on `page`, `surface` and `sunken`.
export const colors = {
  page: '#FAFAFA',
  surface: '#FFFFFF',
  sunken: '#F1F5F9',
  line: '#E2E8F0',
  fieldLine: '#8794A8',
  text: '#0F172A',
  muted: '#475569',
  faint: '#5F6E84',
  inverse: '#FFFFFF',
  accent: '#F59E0B',
  link: '#C2410C',
  danger: '#B91C1C',
  warning: '#92400E',
  success: '#166534',
  info: '#1D4ED8',
  // Behind a picture: with no hue, which would change how its colours are judged.
  darkroom: '#141414',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

/** A tinted ground, the text that reads on it, and a strong colour for edges and bars. */
export const tones = {
  neutral: { ground: colors.sunken, text: colors.muted, edge: colors.fieldLine },
  accent: { ground: '#FFEDD5', text: '#9A3412', edge: colors.accent },
  warning: { ground: '#FEF3C7', text: colors.warning, edge: colors.accent },
  danger: { ground: '#FEE2E2', text: colors.danger, edge: '#DC2626' },
  success: { ground: '#DCFCE7', text: colors.success, edge: '#16A34A' },
  info: { ground: '#DBEAFE', text: colors.info, edge: '#3B82F6' },
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)' },
};
