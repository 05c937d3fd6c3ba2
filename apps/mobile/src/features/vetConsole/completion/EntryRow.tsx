import type { VetEntry } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../farm';

/** The smallest doses are hundredths of a millilitre and must not be rounded for review. */
const DOSE_FRACTION_DIGITS = 4;

export function EntryRow({
  entry,
  onRemove,
}: {
  entry: VetEntry;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('vetConsole');
  const format = useFormat();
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
        treatment?.doseMl != null && format.quantity(treatment.doseMl, 'ml', DOSE_FRACTION_DIGITS),
        date && format.relativeDate(date),
      ])}
      action={
        <IconButton icon="close" label={t('completion.remove', { name })} onPress={onRemove} />
      }
    />
  );
}
