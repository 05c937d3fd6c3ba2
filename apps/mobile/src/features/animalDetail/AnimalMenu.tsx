import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useActionSheet, useToast } from '../../components';
import { useToday } from '../../i18n';
import { useLocalMutation, useStore } from '../../sync';
import { canBreed } from '../breeding';
import { type Animal, getAnimalTitle, restoreAnimal } from '../farm';
import { useDocumentSharing } from '../reports';

export function AnimalMenu({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation([
    'animalDetail',
    'breeding',
    'disposal',
    'reports',
    'weights',
    'common',
  ]);
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const store = useStore();
  const toast = useToast();
  const { shareHealthRecord } = useDocumentSharing();
  const isActive = animal.status === 'active';
  const isBreedingFemale = canBreed(animal, useToday());
  const params = { animalId: animal.id };
  const title = getAnimalTitle(animal);

  const editAnimal = () => navigation.navigate('AnimalForm', params);
  const deleteAnimal = useLocalMutation((writer) => writer.delete('animal', [animal.id]), {
    onError: toast.showError,
    onSuccess: () => {
      navigation.goBack();
      toast.show(t('deleted', { title }), {
        onUndo: () => store.write((writer) => restoreAnimal(writer, animal.id)),
      });
    },
  });

  const eventActions = [
    {
      label: t('weights:add'),
      icon: 'weight-kilogram',
      value: () => navigation.navigate('WeighingForm', params),
      isShown: isActive,
    },
    {
      label: t('breeding:form.title'),
      icon: 'heart-multiple-outline',
      value: () => navigation.navigate('BreedingForm', params),
      isShown: isBreedingFemale,
    },
    {
      label: t('breeding:birth.add'),
      icon: 'plus-circle-outline',
      value: () => navigation.navigate('BirthForm', params),
      isShown: isBreedingFemale,
    },
    {
      label: t('disposal:title'),
      description: t('disposal:menuHint'),
      icon: 'exit-to-app',
      value: () => navigation.navigate('DisposalForm', { animalIds: [animal.id] }),
      isShown: isActive,
    },
  ] as const;

  async function openMenu() {
    const runAction = await showActionSheet<() => void>({
      title,
      actions: [
        ...eventActions.filter(({ isShown }) => isShown),
        {
          label: t('reports:healthRecord.title'),
          description: t('reports:healthRecord.menuHint'),
          icon: 'file-pdf-box',
          value: () => shareHealthRecord(animal),
        },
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
