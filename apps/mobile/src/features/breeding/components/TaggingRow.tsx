import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, ListCard, ListRow } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { type Animal, getAnimalTitle, joinDetails } from '../../farm';
import { useQuickWrite } from '../../health';
import type { UntaggedNewborn } from '../queries';
import { getTaggingDeadline } from '../rules';
import { markAsTagged } from '../writes';

interface TaggingRowProps {
  newborn: UntaggedNewborn;
  opensAnimal?: boolean;
}

export function TaggingRow({ newborn, opensAnimal = true }: TaggingRowProps): ReactNode {
  const { t } = useTranslation('breeding');
  const navigation = useNavigation();
  const format = useFormat();
  const write = useQuickWrite();
  const isOverdue = newborn.deadline < useToday();
  const title = getAnimalTitle(newborn);
  const openAnimal = () => navigation.navigate('AnimalDetail', { animalId: newborn.id });
  const markTagged = () =>
    write(t('tagging.done', { title }), (writer) => markAsTagged(writer, [newborn.id]));

  return (
    <ListRow
      icon="tag-outline"
      tone={isOverdue ? 'danger' : 'warning'}
      title={joinDetails([t('tagging.title'), title])}
      subtitle={t(isOverdue ? 'tagging.overdue' : 'tagging.deadline', {
        date: format.date(newborn.deadline),
      })}
      subtitleTone={isOverdue ? 'danger' : undefined}
      onPress={opensAnimal ? openAnimal : undefined}
      action={
        <Checkbox
          isLabelHidden
          isChecked={false}
          label={t('tagging.done', { title })}
          onChange={() => void markTagged()}
        />
      }
    />
  );
}

/** Renders nothing unless the animal still waits for its tag. */
export function TaggingNotice({ animal }: { animal: Animal }): ReactNode {
  const deadline = animal.birthDate && getTaggingDeadline(animal.species, animal.birthDate);
  if (!animal.isAwaitingTag || animal.status !== 'active' || !deadline) return null;
  return (
    <ListCard>
      <TaggingRow newborn={{ ...animal, deadline }} opensAnimal={false} />
    </ListCard>
  );
}
