import type { Guide, Medication } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, ListCard, ListRow, SectionLabel, useToast } from '../../../components';
import { useServices } from '../../../services';

interface SourceProps {
  item: Medication | Guide;
}

function getHostName(url: string): string {
  return url.split('/')[2]?.replace(/^www\./, '') ?? url;
}

export function ReviewBadge({ item }: SourceProps): ReactNode {
  const { t } = useTranslation('reference');
  return item.reviewedBy ? (
    <Badge
      tone="success"
      icon="check-decagram"
      label={t('source.reviewedBy', { name: item.reviewedBy })}
    />
  ) : (
    <Badge tone="warning" icon="alert-outline" label={t('source.notReviewed')} />
  );
}

export function SourceSection({ item }: SourceProps): ReactNode {
  const { t } = useTranslation('reference');
  const { links } = useServices();
  const toast = useToast();
  const openSource = (url: string) =>
    links.openUrl(url).catch(() => toast.showErrorMessage(t('source.openFailed')));

  return (
    <>
      <SectionLabel title={t('source.title')} />
      <ListCard>
        {[item.sourceUrl, ...item.additionalSourceUrls].map((url, index) => {
          const name = index === 0 ? item.sourceName : getHostName(url);
          return (
            <ListRow
              key={index}
              title={name}
              subtitle={index === 0 ? getHostName(url) : null}
              accessibilityLabel={t('source.open', { name })}
              trailing={<Icon name="open-in-new" size="sm" />}
              onPress={() => void openSource(url)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
