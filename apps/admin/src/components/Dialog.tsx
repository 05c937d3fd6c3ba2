import { X } from 'lucide-react';
import { type ReactNode, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface DialogProps {
  title: string;
  subtitle?: string;
  isWide?: boolean;
  /** Stays in view above the footer while the content scrolls. */
  notice?: ReactNode;
  /** Protects typed text from a stray Escape; the buttons still close the dialog. */
  isEscapeIgnored?: boolean;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted. */
export function Dialog({
  title,
  subtitle,
  isWide = false,
  isEscapeIgnored = false,
  notice,
  footer,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    const opener = document.activeElement;
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onClose={onClose}
      closedby={isEscapeIgnored ? 'none' : 'closerequest'}
      className={`m-auto max-h-[90vh] w-[calc(100vw-2rem)] flex-col rounded-2xl bg-white text-ink shadow-2xl outline-none backdrop:bg-navy/60 open:flex ${isWide ? 'max-w-4xl' : 'max-w-xl'}`}
    >
      <div className="flex items-center justify-between gap-4 border-b border-border py-4 pr-4 pl-6">
        <div className="min-w-0 wrap-anywhere">
          <h2 id={titleId} className="text-lg font-bold">
            {title}
          </h2>
          {subtitle && <p className="text-muted">{subtitle}</p>}
        </div>
        <Button variant="plain" icon={X} aria-label={t('actions.close')} onClick={onClose} />
      </div>
      <div tabIndex={0} className="grid gap-5 overflow-y-auto p-6 -outline-offset-2">
        {children}
      </div>
      {notice && <div className="border-t border-border px-6 py-4">{notice}</div>}
      {footer && (
        <div className="flex flex-wrap justify-end gap-3 border-t border-border bg-subtle px-6 py-4">
          {footer}
        </div>
      )}
    </dialog>
  );
}
