import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export const TONE_CLASSES = {
  primary: 'border-primary-border bg-primary-tint text-primary',
  success: 'border-success-border bg-success-fill text-success',
  warning: 'border-warning-border bg-warning-fill text-warning',
  danger: 'border-danger-border bg-danger-fill text-danger',
  info: 'border-info-border bg-info-fill text-info',
  neutral: 'border-border bg-neutral-fill text-neutral',
};

export type Tone = keyof typeof TONE_CLASSES;

const NOTICE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
};

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span
      className={`inline-flex items-center rounded-full border px-2 py-0.5 text-xs font-semibold whitespace-nowrap ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}

interface NoticeProps {
  tone: keyof typeof NOTICE_ICONS;
  title?: string;
  children: ReactNode;
}

export function Notice({ tone, title, children }: NoticeProps): ReactNode {
  const Icon = NOTICE_ICONS[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`flex gap-3 rounded-xl border px-4 py-3 ${TONE_CLASSES[tone]}`}
    >
      <Icon size={18} className="mt-px" />
      <div className="min-w-0 wrap-anywhere">
        {title && <p className="font-bold">{title}</p>}
        {children}
      </div>
    </div>
  );
}
