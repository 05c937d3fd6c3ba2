import type { AnimalHistory } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ListCard, SectionLabel, useShowMore } from '../../../components';
import { buildTimeline } from '../records/timeline';
import { useHealthText } from '../useHealthText';
import { DoseRow } from './DoseRow';
import { TimelineRow } from './TimelineRow';
import { WithdrawalNotice } from './WithdrawalNotice';

const PAGE_SIZE = 20;

/** Another person's animal: its running withdrawal, its timeline and its open vaccinations. */
export function SharedHistoryView({ history }: { history: AnimalHistory }): ReactNode {
  const { t } = useTranslation('health');
  const { getVaccineName } = useHealthText();
  const { shownCount, renderShowMoreButton } = useShowMore(PAGE_SIZE);
  const entries = buildTimeline(history.records, history.vaccinations);
  const openDoses = history.vaccinations.filter(({ doneDate }) => !doneDate);

  return (
    <Column gap="md">
      <WithdrawalNotice withdrawal={history.withdrawal} />
      <SectionLabel title={t('history.title')} />
      {entries.length === 0 ? (
        <EmptyState isCompact picture="clipboard" title={t('history.empty')} />
      ) : (
        <ListCard>
          {entries.slice(0, shownCount).map((entry) => (
            <TimelineRow key={entry.id} entry={entry} isReadOnly />
          ))}
        </ListCard>
      )}
      {renderShowMoreButton(entries.length)}
      {openDoses.length > 0 && (
        <>
          <SectionLabel title={t('vaccination.planned')} />
          <ListCard>
            {openDoses.slice(0, PAGE_SIZE).map((dose) => (
              <DoseRow key={dose.id} title={getVaccineName(dose)} dueDate={dose.dueDate} />
            ))}
          </ListCard>
        </>
      )}
    </Column>
  );
}
