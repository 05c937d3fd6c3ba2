import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, ListRow, Screen } from '../../../components';
import { FileErrorNotice } from './FileErrorNotice';

export function PickStep({ error, onPick }: { error: unknown; onPick: () => void }): ReactElement {
  const { t } = useTranslation('herdImport');
  const footer = (
    <>
      <FileErrorNotice error={error} />
      <Button
        icon="file-table-outline"
        label={error === null ? t('pick.action') : t('pick.another')}
        onPress={onPick}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <EmptyState
        isCompact
        picture="clipboard"
        title={t('pick.title')}
        message={t('pick.message')}
      />
      <ListCard>
        <ListRow icon="plus" title={t('pick.newTitle')} subtitle={t('pick.newHint')} />
        <ListRow
          icon="pencil-outline"
          tone="info"
          title={t('pick.updateTitle')}
          subtitle={t('pick.updateHint')}
        />
        <ListRow
          icon="weight-kilogram"
          tone="success"
          title={t('pick.weighingsTitle')}
          subtitle={t('pick.weighingsHint')}
        />
      </ListCard>
    </Screen>
  );
}
