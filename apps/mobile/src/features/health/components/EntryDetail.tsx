import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, ListCard, Notice, Screen, Text } from '../../../components';
import type { HealthRecord } from '../../../database';
import { AnimalRow, useAnimal } from '../../farm';
import { useDeleteRows } from '../undoableWrites';

interface EntryDetailProps {
  title: string;
  entityType: 'healthRecord' | 'vaccination';
  entry: Pick<HealthRecord, 'id' | 'animalId' | 'notes' | 'vetName' | 'confirmedByVetId'>;
  onEdit: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** What the screens of a health record and a vaccination have in common. */
export function EntryDetail(props: EntryDetailProps): ReactNode {
  const { title, entityType, entry, onEdit, footer, children } = props;
  const { t } = useTranslation(['health', 'common']);
  const navigation = useNavigation();
  const deleteRows = useDeleteRows();
  const animal = useAnimal(entry.animalId).data;
  const isConfirmed = entry.confirmedByVetId !== null;

  async function deleteEntry() {
    if (await deleteRows(entityType, [entry.id])) navigation.goBack();
  }

  const actions = (
    <>
      {!isConfirmed && (
        <IconButton icon="pencil-outline" label={t('common:actions.edit')} onPress={onEdit} />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('common:actions.delete')}
        onPress={() => void deleteEntry()}
      />
    </>
  );

  return (
    <Screen title={title} actions={actions} footer={footer}>
      {animal && (
        <ListCard>
          <AnimalRow
            animal={animal}
            onPress={() =>
              navigation.navigate('AnimalDetail', { animalId: animal.id }, { pop: true })
            }
          />
        </ListCard>
      )}
      {isConfirmed && (
        <Notice
          tone="success"
          icon="check-decagram"
          title={t('confirmed.title')}
          message={t('confirmed.message')}
        />
      )}
      {children}
      {entry.notes ? (
        <Card>
          <Text variant="caption">{t(isConfirmed ? 'details.advice' : 'details.notes')}</Text>
          <Text selectable>{entry.notes}</Text>
        </Card>
      ) : null}
    </Screen>
  );
}
