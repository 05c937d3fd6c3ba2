import type { ReactNode } from 'react';

interface CellTextProps {
  title: ReactNode;
  subtitle?: ReactNode;
}

/** A bold line above a muted one. */
export function CellText({ title, subtitle }: CellTextProps): ReactNode {
  return (
    <div className="min-w-0 wrap-anywhere">
      <div className="line-clamp-2 font-semibold text-ink">{title}</div>
      {subtitle && <div className="line-clamp-2 text-[13px] text-muted">{subtitle}</div>}
    </div>
  );
}
