export const TONE_CLASSES = {
  primary: 'border-primary-border bg-primary-tint text-primary',
  success: 'border-success-border bg-success-fill text-success',
  warning: 'border-warning-border bg-warning-fill text-warning',
  danger: 'border-danger-border bg-danger-fill text-danger',
  info: 'border-info-border bg-info-fill text-info',
  neutral: 'border-border bg-neutral-fill text-neutral',
};

export type Tone = keyof typeof TONE_CLASSES;
