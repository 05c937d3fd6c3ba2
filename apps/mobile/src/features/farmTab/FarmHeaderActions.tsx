import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useActionSheet } from '../../components';
import type { AnimalFilter } from '../farm';

/** Selecting and weighing start from the animals that `filter` shows. */
export function FarmHeaderActions({ filter }: { filter: AnimalFilter }): ReactElement {
  const { t } = useTranslation([
    'farm',
    'flocks',
    'bulkActions',
    'weighingMode',
    'scanner',
    'reports',
    'common',
  ]);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();

  async function openMenu() {
    const runAction = await showActionSheet<() => void>({
      title: t('common:tabs.farm'),
      actions: [
        {
          label: t('bulkActions:selection.menu'),
          description: t('bulkActions:selection.menuHint'),
          icon: 'checkbox-multiple-marked-outline',
          value: () => navigation.navigate('AnimalSelection', { filter }),
        },
        {
          label: t('weighingMode:title'),
          description: t('weighingMode:menuHint'),
          icon: 'weight-kilogram',
          value: () => navigation.navigate('WeighingMode', { filter }),
        },
        {
          label: t('reports:title'),
          description: t('reports:menuHint'),
          icon: 'chart-bar',
          value: () => navigation.navigate('HerdReport'),
        },
        {
          label: t('bulkActions:range.title'),
          description: t('bulkActions:range.menuHint'),
          icon: 'tag-multiple-outline',
          value: () => navigation.navigate('TagRange'),
        },
        {
          label: t('flocks:title'),
          description: t('flocks:menuHint'),
          icon: 'bird',
          value: () => navigation.navigate('FlockForm'),
        },
        {
          label: t('importFromFile'),
          description: t('importHint'),
          icon: 'file-table-outline',
          value: () => navigation.navigate('HerdImport'),
        },
      ],
    });
    runAction?.();
  }

  return (
    <>
      <Button
        isCompact
        variant="text"
        label={t('groups.title')}
        onPress={() => navigation.navigate('GroupList')}
      />
      <IconButton
        icon="barcode-scan"
        label={t('scanner:title')}
        onPress={() => navigation.navigate('TagScan')}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
    </>
  );
}
