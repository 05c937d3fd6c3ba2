import type { VetEntry } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';
import { useHealthText } from '../../health';

export function EntryRow({
  entry,
  onRemove,
}: {
  entry: VetEntry;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('vetConsole');
  const format = useFormat();
  const { getDoseText } = useHealthText();
  const { treatment, vaccination } = entry;
  const name = treatment?.diagnosis ?? vaccination?.vaccine ?? '';
  const date = treatment?.date ?? vaccination?.doneDate;
  return (
    <ListRow
      icon={treatment ? 'pill' : 'needle'}
      tone={treatment ? 'success' : 'info'}
      title={name}
      subtitle={joinDetails([
        treatment?.medicationName,
        getDoseText(treatment?.doseMl ?? null),
        date && format.relativeDate(date),
      ])}
      action={
        <IconButton icon="close" label={t('completion.remove', { name })} onPress={onRemove} />
      }
    />
  );
}
