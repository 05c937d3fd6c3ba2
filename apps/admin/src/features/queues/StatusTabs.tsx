import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs } from '../../components';
import type { Catalogue } from '../../i18n';

type QueueStatus = keyof Catalogue['queues']['statuses'];

interface StatusTabsProps<Status> {
  statuses: readonly Status[];
  value: Status;
  onChange: (status: Status) => void;
}

export function StatusTabs<Status extends QueueStatus>({
  statuses,
  value,
  onChange,
}: StatusTabsProps<Status>): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterTabs
      label={t('table.filter')}
      values={statuses}
      value={value}
      getLabel={(status: QueueStatus) => t(`queues.statuses.${status}`)}
      onChange={onChange}
    />
  );
}
