import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { useToday } from '../../../i18n';
import { addCalendarDays } from '../../../text';
import { useExpectedBirths, useUntaggedNewborns } from '../hooks';
import { ExpectedBirthRow } from './ExpectedBirthRow';
import { TaggingRow } from './TaggingRow';

const UPCOMING_DAY_COUNT = 21;
const MAX_ROW_COUNT_PER_KIND = 3;

/** Births due within three weeks, and newborns to tag. Renders nothing when there are none. */
export function BreedingTasks(): ReactNode {
  const { t } = useTranslation(['breeding', 'common']);
  const navigation = useNavigation();
  const lastDate = addCalendarDays(useToday(), UPCOMING_DAY_COUNT);
  const allBirths = useExpectedBirths().data ?? [];
  const allNewborns = useUntaggedNewborns().data ?? [];
  const births = allBirths
    .filter(({ dueDate }) => dueDate <= lastDate)
    .slice(0, MAX_ROW_COUNT_PER_KIND);
  const newborns = allNewborns.slice(0, MAX_ROW_COUNT_PER_KIND);
  if (births.length + newborns.length === 0) return null;

  const hasMore = births.length < allBirths.length || newborns.length < allNewborns.length;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('BreedingTasks'),
  };
  return (
    <>
      <SectionLabel title={t('tasks.title')} action={hasMore ? seeAllAction : undefined} />
      <ListCard>
        {newborns.map((newborn) => (
          <TaggingRow key={newborn.id} newborn={newborn} />
        ))}
        {births.map((birth) => (
          <ExpectedBirthRow key={birth.id} birth={birth} />
        ))}
      </ListCard>
    </>
  );
}
