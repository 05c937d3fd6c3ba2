import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps, Screen } from '../../../components';
import { useFormat, useLocale } from '../../../i18n';
import { ReferenceList } from '../components/ReferenceList';
import { getGuideUrgency, GUIDE_URGENCIES, type GuideUrgency } from '../guideUrgency';
import { pickLocalizedList } from '../localizedList';
import { useGuides } from '../queries';
import { matchesGuide } from '../search';

const TILES: Record<GuideUrgency, Pick<ListRowProps, 'icon' | 'tone'>> = {
  emergency: { icon: 'clock-alert-outline', tone: 'warning' },
  isolation: { icon: 'biohazard', tone: 'danger' },
  other: { icon: 'stethoscope', tone: 'info' },
};

export function GuideListScreen(): ReactNode {
  const { t } = useTranslation('reference');
  const navigation = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  const query = useGuides();

  return (
    <Screen title={t('guides.title')} isScrollable={false}>
      <ReferenceList
        query={query}
        searchPlaceholder={t('guides.search')}
        matchesText={matchesGuide}
        matchesSpecies={(guide, species) => guide.species.includes(species)}
        sections={GUIDE_URGENCIES}
        getSection={getGuideUrgency}
        getSectionTitle={(urgency) => t(`guides.groups.${urgency}`)}
        renderItem={(guide) => (
          <ListRow
            {...TILES[getGuideUrgency(guide)]}
            title={format.localized(guide, 'title')}
            subtitle={pickLocalizedList(guide, 'signs', locale).join(', ')}
            onPress={() => navigation.navigate('GuideDetail', { guideId: guide.id })}
          />
        )}
      />
    </Screen>
  );
}
