import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, EmptyState, QueryView, Screen } from '../../../components';
import { useQuickWrite } from '../../health';
import { ExpectedBirthRow } from '../components/ExpectedBirthRow';
import { TaggingRow } from '../components/TaggingRow';
import { useExpectedBirths, useUntaggedNewborns } from '../hooks';
import { markAsTagged } from '../writes';

export function BreedingTasksScreen(): ReactNode {
  const { t } = useTranslation('breeding');
  const write = useQuickWrite();
  const birthsQuery = useExpectedBirths();
  const newborns = useUntaggedNewborns().data ?? [];
  const newbornIds = newborns.map(({ id }) => id);
  const allTaggedText = t('tagging.allDone', { number: newborns.length });

  return (
    <Screen
      title={t('tasks.title')}
      isScrollable={false}
      footer={
        newborns.length > 1 && (
          <Button
            variant="secondary"
            label={allTaggedText}
            onPress={() => void write(allTaggedText, (writer) => markAsTagged(writer, newbornIds))}
          />
        )
      }
    >
      <QueryView
        query={birthsQuery}
        isEmpty={(births) => births.length + newborns.length === 0}
        empty={<EmptyState picture="done" title={t('tasks.empty')} />}
      >
        {(births) => (
          <CardList
            data={[...newborns, ...births]}
            keyExtractor={({ id }) => id}
            getSectionTitle={(task) => t('deadline' in task ? 'tasks.tagging' : 'tasks.births')}
            renderItem={(task) =>
              'deadline' in task ? <TaggingRow newborn={task} /> : <ExpectedBirthRow birth={task} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
