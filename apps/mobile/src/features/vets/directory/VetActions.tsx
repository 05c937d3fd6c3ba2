import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row, useDial } from '../../../components';
import type { Vet } from '../../../database';

/** Book, consult and call. `animalId` is preselected in the form that opens. */
export function VetActions({ vet, animalId }: { vet: Vet; animalId?: string }): ReactNode {
  const { t } = useTranslation('vets');
  const navigation = useNavigation();
  const dial = useDial();
  const { id: vetId, name } = vet;
  return (
    <Row>
      <Column isFlexible>
        <Button
          isCompact
          variant="secondary"
          label={t('actions.book')}
          accessibilityLabel={t('actions.bookVet', { name })}
          onPress={() => navigation.navigate('BookingForm', { vetId, animalId })}
        />
      </Column>
      <IconButton
        variant="outline"
        icon="message-text-outline"
        label={t('actions.consultVet', { name })}
        onPress={() => navigation.navigate('ConsultationForm', { vetId, animalId })}
      />
      <IconButton
        variant="outline"
        icon="phone"
        label={t('actions.callVet', { name })}
        onPress={() => dial(vet.phone)}
      />
    </Row>
  );
}
