import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet, useToast } from '../../components';
import { useLocalMutation, useStore } from '../../sync';
import { type Animal, getAnimalTitle, restoreAnimal } from '../farm';

export function AnimalMenu({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['animalDetail', 'common']);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const store = useStore();
  const toast = useToast();
  const title = getAnimalTitle(animal);

  const editAnimal = () => navigation.navigate('AnimalForm', { animalId: animal.id });
  const deleteAnimal = useLocalMutation((writer) => writer.delete('animal', [animal.id]), {
    onError: toast.showError,
    onSuccess: () => {
      navigation.goBack();
      toast.show(t('deleted', { title }), {
        onUndo: () => store.write((writer) => restoreAnimal(writer, animal.id)),
      });
    },
  });

  async function openMenu() {
    const runAction = await showActionSheet<() => void>({
      title,
      actions: [
        { label: t('common:actions.edit'), icon: 'pencil-outline', value: editAnimal },
        {
          label: t('delete'),
          description: t('deleteHint'),
          icon: 'trash-can-outline',
          tone: 'danger',
          value: () => deleteAnimal.mutate(),
        },
      ],
    });
    runAction?.();
  }

  return (
    <>
      <IconButton icon="pencil-outline" label={t('common:actions.edit')} onPress={editAnimal} />
      <IconButton
        icon="dots-vertical"
        label={t('common:actions.more')}
        onPress={() => void openMenu()}
      />
    </>
  );
}
