import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { useToday } from '../../../i18n';
import { getAnimalTitle, joinDetails } from '../../farm';
import type { ExpectedBirth } from '../hooks';
import { useDueText } from '../useDueText';

export function ExpectedBirthRow({ birth }: { birth: ExpectedBirth }): ReactNode {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const getDueText = useDueText();
  const isOverdue = birth.dueDate < useToday();
  const params = { animalId: birth.animalId };
  const title = getAnimalTitle(birth);
  return (
    <ListRow
      icon="calendar-heart"
      title={joinDetails([t('birth.title'), title])}
      subtitle={getDueText(birth.dueDate)}
      subtitleTone={isOverdue ? 'warning' : undefined}
      onPress={() => navigation.navigate('AnimalDetail', params)}
      action={
        <IconButton
          icon="plus-circle-outline"
          label={`${t('birth.add')}: ${title}`}
          onPress={() => navigation.navigate('BirthForm', params)}
        />
      }
    />
  );
}
