import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Medication, Species } from '@yaylov/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardSegment, NoResults, QueryView, SearchField, Sheet, Text } from '../../../components';
import { spacing } from '../../../theme';
import { isSpeciesListed } from '@yaylov/common/dose';
import { useMedications } from '../queries';
import { matchesMedication } from '../search';
import { DownloadPrompt } from './DownloadPrompt';
import { MedicationRow } from './MedicationRow';

interface MedicationOptionsProps {
  /** Medications that list this species come first; the others are marked. */
  species?: Species | null;
  /** The id of the selected medication. */
  value?: string | null;
  onSelect: (medication: Medication) => void;
}

function MedicationOptions({
  medications,
  species,
  value,
  onSelect,
}: MedicationOptionsProps & { medications: Medication[] }): ReactNode {
  const { t } = useTranslation('reference');
  const [search, setSearch] = useState('');
  const isUnlisted = (medication: Medication) => !!species && !isSpeciesListed(medication, species);
  const matches = medications
    .filter((medication) => matchesMedication(medication, search))
    .sort((first, second) => Number(isUnlisted(first)) - Number(isUnlisted(second)));

  return (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder={t('medications.search')} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(medication: Medication) => medication.id}
        renderItem={({ item, index }: { item: Medication; index: number }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <MedicationRow
              medication={item}
              role="radio"
              tone={isUnlisted(item) ? 'neutral' : 'success'}
              isSelected={item.id === value}
              onPress={() => onSelect(item)}
            >
              {isUnlisted(item) && (
                <Text variant="caption" color="warning">
                  {t('medications.otherSpecies')}
                </Text>
              )}
            </MedicationRow>
          </CardSegment>
        )}
        ListEmptyComponent={<NoResults isCompact onReset={() => setSearch('')} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

/** Closes on selection. */
export function MedicationPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...optionProps
}: MedicationOptionsProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('reference');
  const query = useMedications();
  const selectMedication = (medication: Medication) => {
    onClose();
    onSelect(medication);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('medications.choose')} isTall>
      <QueryView query={query} empty={<DownloadPrompt isCompact />} isCompact>
        {(medications) => (
          <MedicationOptions
            medications={medications}
            onSelect={selectMedication}
            {...optionProps}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.gutter } });
