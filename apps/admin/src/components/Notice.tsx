import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { TONE_CLASSES } from './tones';

const NOTICE_ICONS = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  info: Info,
};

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
