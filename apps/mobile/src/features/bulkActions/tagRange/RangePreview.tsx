import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../../components';
import { animals } from '../../../database';
import { useLocalQuery } from '../../../sync';
import { expandTagRange, findTakenTags } from '../../farm';
import { useShortList } from '../useShortList';

/** Says how many animals the range adds, and names the tags that it skips. */
export function RangePreview({
  firstTag,
  lastTag,
}: {
  firstTag: string;
  lastTag: string;
}): ReactNode {
  const { t } = useTranslation(['bulkActions', 'common']);
  const joinShortList = useShortList();
  const range = expandTagRange(firstTag, lastTag);
  const tags = 'tags' in range ? range.tags : [];
  const { data: takenTags } = useLocalQuery({
    queryKey: ['takenRangeTags', firstTag, lastTag],
    tables: [animals],
    queryFn: (db) => findTakenTags(db, tags),
  });

  if (tags.length === 0 || !takenTags) return <Text variant="caption">{t('range.hint')}</Text>;
  const heads = t('common:counts.head', { count: tags.length - takenTags.length });
  const hasTakenTags = takenTags.length > 0;
  return (
    <Notice
      tone={hasTakenTags ? 'warning' : 'success'}
      icon="tag-multiple-outline"
      title={t('range.preview', { heads })}
      message={
        hasTakenTags
          ? t('range.taken', { tags: joinShortList(takenTags) })
          : [tags[0], tags.at(-1)].join(' – ')
      }
    />
  );
}
