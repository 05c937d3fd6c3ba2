import type { AuditRecord } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs } from '../../components';
import type { Catalogue } from '../../i18n';

type QueueStatus = keyof Catalogue['queues']['statuses'];
type ActionFilter = AuditRecord['action'] | 'all';

export interface FilterControlProps<Filter> {
  values: readonly Filter[];
  value: Filter;
  onChange: (value: Filter) => void;
}

export function StatusTabs<Status extends QueueStatus>(
  props: FilterControlProps<Status>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterTabs
      {...props}
      label={t('table.filter')}
      getLabel={(status: QueueStatus) => t(`queues.statuses.${status}`)}
    />
  );
}

export function ActionSelect({
  values,
  value,
  onChange,
}: FilterControlProps<ActionFilter>): ReactNode {
  const { t } = useTranslation();
  return (
    <select
      aria-label={t('columns.action')}
      value={value}
      onChange={(event) => onChange(event.target.value as ActionFilter)}
      className="control max-w-72"
    >
      {values.map((action) => (
        <option key={action} value={action}>
          {t(`audit.actions.${action}`)}
        </option>
      ))}
    </select>
  );
}
