import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  KeyValueRow,
  ListCard,
  ListRow,
  SectionLabel,
  Stat,
  StatRow,
  Text,
} from '../../../components';
import type { FeedItem } from '../../../database';
import { useFormat } from '../../../i18n';
import type { Animal } from '../../farm';
import { useFeeds } from '../../reference';
import { useFeedName } from '../hooks';
import {
  calculateBodyWeightPercent,
  calculateDailyCostUzs,
  calculateMeanWeightKg,
  calculateNutrition,
  calculateTotals,
  countHeads,
  KG_FRACTION_DIGITS,
  type PartialSum,
} from '../totals';

interface PlanProps {
  items: FeedItem[];
  /** The active animals that the plan is shown for. */
  members: readonly Animal[];
}

function useFormatSum() {
  const { t } = useTranslation('feeding');
  return (sum: PartialSum | null, formatValue: (value: number) => string) => {
    if (sum === null) return null;
    const value = formatValue(sum.value);
    return sum.isComplete ? value : t('totals.atLeast', { value });
  };
}

export function NutritionCard({ items, members }: PlanProps): ReactNode {
  const { t } = useTranslation('feeding');
  const format = useFormat();
  const formatSum = useFormatSum();
  const feedsById = new Map(useFeeds().data?.map((feed) => [feed.id, feed]));
  const { dryMatterKg, proteinKg, energyMj } = calculateNutrition(items, feedsById);
  const weightKg = calculateMeanWeightKg(members);
  if (dryMatterKg === null) return null;

  const formatKg = (value: number) => format.quantity(value, 'kg');
  return (
    <>
      <SectionLabel title={t('nutrition.title')} />
      <ListCard>
        <KeyValueRow label={t('nutrition.dryMatter')} value={formatSum(dryMatterKg, formatKg)} />
        {weightKg !== null && (
          <KeyValueRow
            label={t('nutrition.bodyWeightShare')}
            value={formatSum(
              dryMatterKg,
              (value) => `${format.number(calculateBodyWeightPercent(value, weightKg), 1)}%`,
            )}
          />
        )}
        <KeyValueRow label={t('nutrition.protein')} value={formatSum(proteinKg, formatKg)} />
        <KeyValueRow
          label={t('nutrition.energy')}
          value={formatSum(energyMj, (value) =>
            t('nutrition.megajoules', { value: format.number(value, 1) }),
          )}
        />
      </ListCard>
      {!dryMatterKg.isComplete && <Text variant="caption">{t('nutrition.incomplete')}</Text>}
    </>
  );
}

/** A plan's totals, feeds, cost and nutrition. */
export function PlanSummary(props: PlanProps & { isForGroup: boolean }): ReactNode {
  const { items, members, isForGroup } = props;
  const { t } = useTranslation(['feeding', 'common']);
  const format = useFormat();
  const formatSum = useFormatSum();
  const getFeedName = useFeedName();
  const headCount = countHeads(members);
  const totals = calculateTotals(items, headCount);
  const dailyCost = calculateDailyCostUzs(items);
  const formatKg = (value: number) => format.quantity(value, 'kg', KG_FRACTION_DIGITS);

  return (
    <>
      <SectionLabel title={t('totals.perHead')} />
      <StatRow>
        <Stat label={t('totals.daily')} value={formatKg(totals.dailyKg)} />
        <Stat label={t('totals.weekly')} value={formatKg(totals.weeklyKg)} />
      </StatRow>
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            icon="barley"
            tone="warning"
            title={getFeedName(item)}
            subtitle={t('meals', {
              count: item.mealsPerDay,
              quantity: formatKg(item.kgPerDay / item.mealsPerDay),
            })}
            value={formatKg(item.kgPerDay)}
          />
        ))}
        <KeyValueRow label={t('totals.cost')} value={formatSum(dailyCost, format.money)} />
      </ListCard>
      {(isForGroup || headCount > 1) && (
        <>
          <SectionLabel
            title={t('totals.forAll', { heads: t('common:counts.head', { count: headCount }) })}
          />
          <StatRow>
            <Stat label={t('totals.daily')} value={formatKg(totals.groupDailyKg)} />
            <Stat label={t('totals.weekly')} value={formatKg(totals.groupWeeklyKg)} />
          </StatRow>
          {dailyCost && (
            <ListCard>
              <KeyValueRow
                label={t('totals.cost')}
                value={formatSum(dailyCost, (value) => format.money(value * headCount))}
              />
            </ListCard>
          )}
        </>
      )}
      <NutritionCard items={items} members={members} />
    </>
  );
}
