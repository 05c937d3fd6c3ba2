import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarChart,
  Card,
  IconButton,
  ListCard,
  ListRow,
  SectionLabel,
  Stat,
  StatRow,
  useShowMore,
} from '../../components';
import { useFormat, useToday } from '../../i18n';
import { toLocalDate } from '../../text';
import { joinDetails } from '../farm';
import { useQuickWrite } from '../health';
import { useQuantityText, useRestrictedDates } from './hooks';
import { deleteDayTotal } from './queries';
import { type DayTotal, listRecentDays, summarizeDays, type YieldSource } from './rules';

const CHART_DAY_COUNT = 14;
const PAGE_SIZE = 14;

interface YieldHistoryProps {
  source: YieldSource;
  animalIds: readonly string[];
  /** Newest first. */
  entries: readonly DayTotal[];
}

function YieldChart({ source, entries }: Omit<YieldHistoryProps, 'animalIds'>) {
  const { t } = useTranslation('yields');
  const formatQuantity = useQuantityText(source.product);
  const days = listRecentDays(entries, useToday(), CHART_DAY_COUNT);
  const { total, average } = summarizeDays(days);
  if (total === 0) return null;
  return (
    <>
      <SectionLabel title={t('chartTitle')} />
      <StatRow>
        <Stat value={formatQuantity(average)} label={t('average')} />
        <Stat value={formatQuantity(total)} label={t('total')} />
      </StatRow>
      <Card>
        <BarChart
          label={t('chartLabel', { average: formatQuantity(average) })}
          groups={days.map(({ date, quantity }) => ({
            label: String(toLocalDate(date).getDate()),
            values: [quantity ?? 0],
          }))}
          formatValue={formatQuantity}
        />
      </Card>
    </>
  );
}

export function YieldHistory({ source, animalIds, entries }: YieldHistoryProps): ReactNode {
  const { t } = useTranslation(['yields', 'common']);
  const format = useFormat();
  const write = useQuickWrite();
  const formatQuantity = useQuantityText(source.product);
  const { shownCount, renderShowMoreButton } = useShowMore(PAGE_SIZE);
  const shownEntries = entries.slice(0, shownCount);
  const shownDates = shownEntries.map(({ date }) => date);
  const restrictedDates = useRestrictedDates(animalIds, source.product, shownDates);
  const deleteEntry = ({ date }: DayTotal) =>
    write(t('common:deleted'), (writer) => deleteDayTotal(writer, source, date));

  return (
    <>
      <YieldChart source={source} entries={entries} />
      <SectionLabel title={t('entries')} />
      <ListCard>
        {shownEntries.map((entry) => {
          const isRestricted = restrictedDates.includes(entry.date);
          return (
            <ListRow
              key={entry.date}
              title={formatQuantity(entry.quantity)}
              subtitle={joinDetails([
                format.relativeDate(entry.date),
                isRestricted && t('underWithdrawal'),
              ])}
              subtitleTone={isRestricted ? 'warning' : undefined}
              action={
                <IconButton
                  icon="trash-can-outline"
                  label={`${t('common:actions.delete')}: ${format.date(entry.date)}`}
                  onPress={() => void deleteEntry(entry)}
                />
              }
            />
          );
        })}
      </ListCard>
      {renderShowMoreButton(entries.length)}
    </>
  );
}
