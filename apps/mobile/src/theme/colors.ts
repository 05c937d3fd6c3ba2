export const colors = {
  primary: '#C2410C',
  primaryPressed: '#9A3412',
  primaryTint: '#FFF7ED',
  primaryTintStrong: '#FFEDD5',
  primaryBorder: '#FED7AA',
  /** Charts and decoration only: white on it has a contrast of 2.8:1. */
  accent: '#F27A18',

  text: '#0F172A',
  textSecondary: '#334155',
  textMuted: '#64748B',
  onPrimary: '#FFFFFF',

  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  /** Outline of an unselected checkbox, radio button or switch: 3:1 on white. */
  controlBorder: '#8492A6',
  pressed: '#F1F5F9',
  skeleton: '#E2E8F0',
  toast: '#0F172A',
  backdrop: '#0F172A',
  heroCircle: 'rgba(255, 255, 255, 0.06)',
  heroControl: 'rgba(255, 255, 255, 0.16)',
  transparent: 'transparent',

  success: '#047857',
  warning: '#B45309',
  danger: '#BE123C',
  dangerPressed: '#9F1239',
  info: '#1D4ED8',
  neutral: '#475569',
} as const;

export type ColorName = keyof typeof colors;

/** Every tone is also a `ColorName`, which gives its text colour. */
export const tones = {
  primary: { text: colors.primary, fill: colors.primaryTint, border: colors.primaryBorder },
  success: { text: colors.success, fill: '#ECFDF5', border: '#A7F3D0' },
  warning: { text: colors.warning, fill: '#FFFBEB', border: '#FDE68A' },
  danger: { text: colors.danger, fill: '#FFF1F2', border: '#FECDD3' },
  info: { text: colors.info, fill: '#EFF6FF', border: '#BFDBFE' },
  neutral: { text: colors.neutral, fill: '#F1F5F9', border: colors.border },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 2px rgba(100, 116, 139, 0.06)',
  raised: '0 4px 12px rgba(15, 23, 42, 0.10)',
  primary: '0 4px 10px rgba(194, 65, 12, 0.24)',
} as const;
