import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { SharedAnimal, VetEntry } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnimalTitle } from '../../farm';
import { HealthEntryForm } from '../../health';

/** Entries that are sent together with the completion, so the vet can review them first. */
export interface VisitDraft {
  animal: SharedAnimal;
  entries: VetEntry[];
}

export function VisitEntryScreen({ route }: StaticScreenProps<Readonly<VisitDraft>>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { animal, entries } = route.params;

  function addEntry(entry: VetEntry) {
    const draft: VisitDraft = { animal, entries: [...entries, entry] };
    navigation.dispatch(StackActions.popTo('VisitCompletion', { draft }, { merge: true }));
  }

  return (
    <HealthEntryForm
      species={animal.species}
      sex={animal.sex}
      isFlock={animal.isFlock}
      subtitle={getAnimalTitle(animal)}
      submitLabel={t('actions.add')}
      onSubmit={addEntry}
    />
  );
}
