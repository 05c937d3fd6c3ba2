import type { EditableItem } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

const STATUS_TONES = { draft: 'info', published: 'success', retired: 'neutral' } as const;

export function StatusBadges({ item }: { item: EditableItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      <Badge tone={STATUS_TONES[item.status]}>{t(`items.statuses.${item.status}`)}</Badge>
      {item.draftContent && item.status !== 'draft' && (
        <Badge tone="info">{t('items.hasDraft')}</Badge>
      )}
    </span>
  );
}
