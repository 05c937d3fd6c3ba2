import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  NoResults,
  Screen,
  SearchField,
  Stat,
  StatRow,
  UnsavedChangesGuard,
  useConfirm,
  useToast,
} from '../../../components';
import { useFormat } from '../../../i18n';
import { matchesSearch } from '../../../text';
import { type Animal, getAnimalTitle, toggleMember } from '../../farm';
import { type Treatment, useUndoableWrite } from '../../health';
import { useShortList } from '../useShortList';
import { DoseRow, SkippedRow } from './doseRows';
import { planDoses, type Regimens } from './planDoses';
import { recordDoses } from './recordDoses';

/** A shorter list needs no search. */
const MIN_SEARCHABLE_COUNT = 10;

interface DoseReviewProps {
  animals: Animal[];
  treatment: Treatment;
  regimens: Regimens;
  excludedIds: ReadonlySet<string>;
  onExcludedIdsChange: (ids: ReadonlySet<string>) => void;
  onBack: () => void;
}

/** Lists the animals that get no dose, then every other animal's dose, and records those. */
export function DoseReview(props: DoseReviewProps): ReactElement {
  const { animals, treatment, regimens, excludedIds } = props;
  const { t } = useTranslation(['bulkActions', 'farm', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const write = useUndoableWrite();
  const joinShortList = useShortList();
  const [search, setSearch] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  // A ref, because a second tap or the save's own navigation can precede the next render.
  const isSavingRef = useRef(false);

  const { doses, skippedAnimals } = planDoses(animals, regimens);
  const includedDoses = doses.filter(({ animal }) => !excludedIds.has(animal.id));
  const totalMl = includedDoses.reduce((total, { doseMl }) => total + doseMl, 0);
  const heads = t('common:counts.head', { count: includedDoses.length });
  const entries = [...skippedAnimals, ...doses].filter(
    ({ animal }) => !search || matchesSearch(getAnimalTitle(animal), search),
  );

  const confirmSkippedAnimals = () =>
    confirm({
      title: t('review.skippedTitle', { number: skippedAnimals.length }),
      message: t('review.skippedMessage', {
        names: joinShortList(skippedAnimals.map(({ animal }) => getAnimalTitle(animal))),
      }),
      confirmLabel: t('review.recordOthers'),
    });

  async function saveDoses() {
    if (skippedAnimals.length > 0 && !(await confirmSkippedAnimals())) return;
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await write(t('review.recorded', { heads }), (writer) =>
        recordDoses(writer, treatment, includedDoses),
      );
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  const header = (
    <>
      <StatRow>
        <Stat value={includedDoses.length} label={t('review.doseCount')} />
        <Stat value={format.number(totalMl, 1)} label={t('review.totalMl')} />
        {skippedAnimals.length > 0 && (
          <Stat value={skippedAnimals.length} label={t('review.skippedCount')} color="danger" />
        )}
      </StatRow>
      {animals.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('farm:searchPlaceholder')}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('review.title')}
      subtitle={treatment.medicationName}
      onBack={props.onBack}
      footer={
        <Button
          label={t('review.record', { heads })}
          isDisabled={includedDoses.length === 0}
          isLoading={isSaving}
          onPress={() => void saveDoses()}
        />
      }
    >
      <UnsavedChangesGuard hasChanges canLeave={() => isSavingRef.current} />
      <CardList
        data={entries}
        keyExtractor={({ animal }) => animal.id}
        header={header}
        empty={<NoResults isCompact onReset={() => setSearch('')} />}
        getSectionTitle={(entry) => t('reason' in entry ? 'review.skipped' : 'review.doses')}
        renderItem={(entry) =>
          'reason' in entry ? (
            <SkippedRow {...entry} medicationId={treatment.medicationId ?? undefined} />
          ) : (
            <DoseRow
              dose={entry}
              isIncluded={!excludedIds.has(entry.animal.id)}
              onPress={() => props.onExcludedIdsChange(toggleMember(excludedIds, entry.animal.id))}
            />
          )
        }
      />
    </Screen>
  );
}
