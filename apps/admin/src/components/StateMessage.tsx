import { getErrorReason } from '@yaylov/common/http';
import { CircleAlert, Lock, type LucideIcon, RotateCw, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';
import { type Tone, TONE_CLASSES } from './tones';

const ERROR_ICONS: Partial<Record<string, LucideIcon>> = { network: WifiOff, forbidden: Lock };

interface StateMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function StateMessage({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
}: StateMessageProps): ReactNode {
  return (
    <div className="grid justify-items-center px-6 py-16 text-center">
      <span className={`grid size-16 place-items-center rounded-full border ${TONE_CLASSES[tone]}`}>
        <Icon size={28} />
      </span>
      <h2 className="mt-4 text-base font-bold">{title}</h2>
      <p className="mt-1 max-w-md text-balance text-muted">{message}</p>
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={ERROR_ICONS[getErrorReason(error)] ?? CircleAlert}
      tone="danger"
      title={t('states.errorTitle')}
      message={t(getErrorKey(error))}
      action={
        <Button icon={RotateCw} onClick={() => onRetry()}>
          {t('actions.retry')}
        </Button>
      }
    />
  );
}

/** Explains a failed write. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return (
    error && (
      <Notice tone="danger" title={t('states.saveFailed')}>
        {t(getErrorKey(error))}
      </Notice>
    )
  );
}
