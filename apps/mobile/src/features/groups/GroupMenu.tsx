import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components';
import { useLocalMutation, useStore } from '../../sync';
import { type AnimalGroup, GroupNameSheet } from '../farm';

/** Renames or deletes the group from the header. Its animals stay on the farm. */
export function GroupMenu({ group }: { group: AnimalGroup }): ReactElement {
  const { t } = useTranslation('farm');
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteGroup = useLocalMutation((writer) => writer.delete('group', [group.id]), {
    onError: toast.showError,
    onSuccess: () => {
      navigation.goBack();
      toast.show(t('groups.deleted'), {
        onUndo: () => store.write((writer) => writer.restore('group', [group.id])),
      });
    },
  });

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('groups.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('groups.delete')}
        isDisabled={deleteGroup.isPending}
        onPress={() => deleteGroup.mutate()}
      />
      <GroupNameSheet group={group} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
