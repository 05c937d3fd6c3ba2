import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useActionSheet } from '../../components';
import { GROUP_ICON } from '../farm';

export function FarmHeaderActions(): ReactElement {
  const { t } = useTranslation(['farm', 'flocks', 'common']);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();

  async function openMenu() {
    const runAction = await showActionSheet<() => void>({
      title: t('common:tabs.farm'),
      actions: [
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
        icon={GROUP_ICON}
        label={t('groups.title')}
        onPress={() => navigation.navigate('GroupList')}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
    </>
  );
}
