import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../components';
import { animals, dailyYields, groups } from '../../database';
import { useToday } from '../../i18n';
import { useLocalQuery } from '../../sync';
import { addCalendarDays } from '../../text';
import { getAnimalTitle } from '../farm';
import { listRecentSources } from './queries';

const RECENT_DAY_COUNT = 7;
const PREVIEW_ROW_COUNT = 4;

/** Offers today's entry for whatever had one in the past week. Renders nothing otherwise. */
export function DailyYieldPrompts(): ReactNode {
  const { t } = useTranslation(['yields', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: recentSources = [] } = useLocalQuery({
    queryKey: ['recentYieldSources', today],
    tables: [dailyYields, animals, groups],
    queryFn: (db) => listRecentSources(db, addCalendarDays(today, -RECENT_DAY_COUNT)),
  });
  const sources = recentSources.filter(({ lastDate }) => lastDate < today);
  if (sources.length === 0) return null;

  const shownSources = isExpanded ? sources : sources.slice(0, PREVIEW_ROW_COUNT);
  const expandAction = { label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionLabel
        title={t('promptsTitle')}
        action={shownSources.length < sources.length ? expandAction : undefined}
      />
      <ListCard>
        {shownSources.map(({ targetType, targetId, product, tag, name }) => (
          <ListRow
            key={`${targetId}/${product}`}
            picture={product}
            title={t(`${product}.prompt`)}
            subtitle={getAnimalTitle({ tag, name })}
            onPress={() =>
              navigation.navigate('YieldDetail', {
                targetType,
                targetId,
                product,
                isQuickEntry: true,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
