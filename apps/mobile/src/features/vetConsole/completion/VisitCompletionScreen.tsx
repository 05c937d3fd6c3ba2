import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type BookingResponse, completeBooking } from '@yaylov/api-client';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  LoadedScreen,
  Notice,
  Screen,
  SectionLabel,
  Text,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { getErrorMessage, useFormat, useToday } from '../../../i18n';
import {
  getStartDate,
  SharedAnimalRow,
  useBooking,
  useBookingMutation,
  useBookingText,
} from '../../vets';
import { EntryRow } from './EntryRow';
import type { VisitDraft } from './VisitEntryScreen';

function EntrySection({ animal, entries }: VisitDraft): ReactNode {
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();

  function removeEntry(entryId: string) {
    const draft: VisitDraft = { animal, entries: entries.filter(({ id }) => id !== entryId) };
    navigation.dispatch(CommonActions.setParams({ draft }));
  }

  return (
    <>
      <SectionLabel title={t('completion.entries')} />
      <ListCard>
        <SharedAnimalRow animal={animal} />
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} onRemove={() => removeEntry(entry.id)} />
        ))}
      </ListCard>
      <Button
        isCompact
        variant="secondary"
        icon="plus"
        label={t('completion.add')}
        onPress={() => navigation.navigate('VisitEntry', { animal, entries })}
      />
      <Text variant="caption" align="center">
        {t('completion.hint')}
      </Text>
    </>
  );
}

function VisitCompletion(props: { booking: BookingResponse; draft?: VisitDraft }): ReactNode {
  const { booking, draft } = props;
  const { t } = useTranslation('vetConsole');
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { getPeerName } = useBookingText();
  const isCompletedRef = useRef(false);
  const entries = draft?.entries ?? [];
  // Entries stay with the animal that they were written for, even if the farmer attaches another.
  const animal = draft?.entries.length ? draft.animal : booking.animal;
  const complete = useBookingMutation(() =>
    completeBooking({ path: { id: booking.id }, body: { animalId: animal?.id, entries } }),
  );

  function completeVisit() {
    complete.mutate(undefined, {
      onSuccess: () => {
        isCompletedRef.current = true;
        toast.show(t('completion.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={t('completion.title')}
      subtitle={getPeerName(booking)}
      footer={
        <>
          {complete.isError && (
            <Notice isAlert tone="danger" message={getErrorMessage(complete.error)} />
          )}
          <Button
            label={t('completion.submit')}
            isLoading={complete.isPending}
            onPress={completeVisit}
          />
        </>
      }
    >
      <UnsavedChangesGuard
        hasChanges={entries.length > 0}
        canLeave={() => isCompletedRef.current}
      />
      {getStartDate(booking) > today && (
        <Notice
          tone="warning"
          title={t('completion.early')}
          message={format.dateTime(booking.start)}
        />
      )}
      {animal ? (
        <EntrySection animal={animal} entries={entries} />
      ) : (
        <Notice tone="neutral" icon="paw-off" message={t('completion.noAnimal')} />
      )}
    </Screen>
  );
}

export function VisitCompletionScreen({
  route: { params },
}: StaticScreenProps<{ bookingId: string; draft?: VisitDraft }>): ReactNode {
  const { t } = useTranslation('vetConsole');
  return (
    <LoadedScreen title={t('completion.title')} query={useBooking(params.bookingId)}>
      {(booking) => <VisitCompletion booking={booking} draft={params.draft} />}
    </LoadedScreen>
  );
}
