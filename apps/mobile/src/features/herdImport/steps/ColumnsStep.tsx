import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  OptionCards,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { useSpeciesOptions } from '../../farm';
import { findAmbiguousDate, hasBlankCell, isWeighingList } from '../parser';
import type { ImportSetup } from '../useHerdImport';
import { ColumnList } from './ColumnList';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileErrorNotice } from './FileErrorNotice';

interface ColumnsStepProps {
  setup: ImportSetup;
  error: unknown;
  onChange: (setup: ImportSetup) => void;
  onPickAnother: () => void;
  onContinue: () => void;
}

function DefaultSpeciesQuestion({ setup, onChange }: Pick<ColumnsStepProps, 'setup' | 'onChange'>) {
  const { t } = useTranslation('herdImport');
  const options = useSpeciesOptions();
  return (
    <>
      <SectionLabel title={t('columns.defaultSpecies')} />
      <OptionCards
        variant="pictures"
        label={t('columns.defaultSpecies')}
        options={options}
        value={setup.defaultSpecies}
        onChange={(species) =>
          onChange({ ...setup, defaultSpecies: species === setup.defaultSpecies ? null : species })
        }
      />
      <Text variant="caption">
        {isWeighingList(setup.mapping)
          ? t('columns.weighingSpeciesHint')
          : t('columns.defaultSpeciesHint')}
      </Text>
    </>
  );
}

export function ColumnsStep({
  setup,
  error,
  onChange,
  onPickAnother,
  onContinue,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation(['herdImport', 'common']);
  const { fileName, table, mapping, dateOrder } = setup;
  const ambiguousDate = useMemo(() => findAmbiguousDate(table, mapping), [table, mapping]);
  const isSpeciesMissing = useMemo(() => hasBlankCell(table, mapping, 'species'), [table, mapping]);
  const isTagMissing = mapping.tag === undefined;
  const isBlocked = isTagMissing || (ambiguousDate !== null && dateOrder === null);
  // A list of weighings concerns animals that the farm already has, so the question moves out of the way.
  const isSpeciesAskedFirst = !isWeighingList(mapping);
  const speciesQuestion = isSpeciesMissing && (
    <DefaultSpeciesQuestion setup={setup} onChange={onChange} />
  );

  const footer = (
    <>
      <FileErrorNotice error={error} />
      {isBlocked && (
        <Text variant="caption" align="center">
          {isTagMissing ? t('columns.tagRequired') : t('columns.dateRequired')}
        </Text>
      )}
      <Button label={t('common:actions.continue')} isDisabled={isBlocked} onPress={onContinue} />
    </>
  );

  return (
    <Screen title={t('columns.title')} footer={footer}>
      <ListCard>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={fileName}
          subtitle={t('columns.rowCount', { count: table.rows.length })}
          action={
            <IconButton icon="swap-horizontal" label={t('pick.another')} onPress={onPickAnother} />
          }
        />
      </ListCard>
      {table.skippedSheetCount > 0 && (
        <Notice
          tone="warning"
          title={t('columns.skippedSheets')}
          message={t('columns.skippedSheetsHint', { count: table.skippedSheetCount })}
        />
      )}
      {ambiguousDate !== null && (
        <DateOrderQuestion
          example={ambiguousDate}
          value={dateOrder}
          onChange={(order) => onChange({ ...setup, dateOrder: order })}
        />
      )}
      {isSpeciesAskedFirst && !isTagMissing && speciesQuestion}
      <SectionLabel title={t('columns.section')} />
      <ColumnList
        table={table}
        mapping={mapping}
        onChange={(newMapping) => onChange({ ...setup, mapping: newMapping })}
      />
      {!isSpeciesAskedFirst && speciesQuestion}
    </Screen>
  );
}
