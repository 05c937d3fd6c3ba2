import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Party, SharedAnimal } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard, IconButton, ListCard, Notice, useToast } from '../../../components';
import { useSendAnimal } from '../../farm';
import { SharedAnimalField, useCanShareAnimal } from './SharedAnimalField';
import { SharedAnimalRow } from './SharedAnimalRow';
import type { SharingSubject } from './SharedAnimalScreen';

interface SharingSectionProps {
  subject: SharingSubject;
  party: Party;
  isOpen: boolean;
  animal: SharedAnimal | null;
  /** Saves the farmer's choice and updates `animal`. */
  saveAnimal: (animalId: string | null) => Promise<unknown>;
}

/** The attached animal: the farmer changes it and the vet reads it, while the subject is open. */
export function SharingSection(props: SharingSectionProps): ReactNode {
  const { subject, party, isOpen, animal, saveAnimal } = props;
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const toast = useToast();
  const sendAnimal = useSendAnimal();
  const canShareAnimal = useCanShareAnimal();
  const change = useMutation({
    mutationFn: async (animalId: string | null) => {
      await sendAnimal(animalId);
      await saveAnimal(animalId);
    },
    onSuccess: (_, animalId) => toast.show(t(animalId ? 'sharing.attached' : 'sharing.detached')),
    onError: toast.showError,
  });

  const isEditable = party === 'farmer' && isOpen;

  if (!animal && isEditable && canShareAnimal) {
    return (
      <FormCard>
        <SharedAnimalField
          value={change.isPending ? change.variables : null}
          onChange={change.mutate}
        />
      </FormCard>
    );
  }
  if (!animal) {
    return (
      isOpen &&
      party === 'vet' && <Notice tone="neutral" icon="paw-off" message={t('sharing.notShared')} />
    );
  }
  const detachButton = (
    <IconButton
      icon="close"
      label={t('sharing.detach')}
      isDisabled={change.isPending}
      onPress={() => change.mutate(null)}
    />
  );
  return (
    <ListCard>
      <SharedAnimalRow
        animal={animal}
        subtitle={t(isEditable ? 'sharing.shared' : 'sharing.history')}
        action={isEditable && detachButton}
        onPress={() =>
          party === 'vet'
            ? navigation.navigate('SharedAnimal', subject)
            : navigation.navigate('AnimalDetail', { animalId: animal.id })
        }
      />
    </ListCard>
  );
}
