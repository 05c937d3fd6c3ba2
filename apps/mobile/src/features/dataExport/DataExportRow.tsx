import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components';

export function DataExportRow(props: Partial<Pick<ListRowProps, 'title' | 'subtitle'>>): ReactNode {
  const { t } = useTranslation('dataExport');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tray-arrow-down"
      tone="success"
      title={t('title')}
      subtitle={t('rowHint')}
      onPress={() => navigation.navigate('DataExport')}
      {...props}
    />
  );
}
