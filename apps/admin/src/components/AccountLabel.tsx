import type { AccountSummary } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CellText } from './CellText';

const MAX_INITIAL_COUNT = 2;

export function AccountLabel({ account }: { account: AccountSummary }): ReactNode {
  const { t } = useTranslation();
  const name = account.name ?? t('common.unnamed');
  const initials = name.split(/\s+/, MAX_INITIAL_COUNT).map(([letter]) => letter);
  return (
    <div className="flex min-w-52 items-center gap-3">
      <span
        aria-hidden
        className="grid size-9 shrink-0 place-items-center rounded-full bg-info-fill text-xs font-bold text-info uppercase"
      >
        {initials}
      </span>
      <CellText title={name} subtitle={<span className="block truncate">{account.email}</span>} />
    </div>
  );
}
