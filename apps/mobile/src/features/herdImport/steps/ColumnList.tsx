import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, SelectSheet } from '../../../components';
import { joinDetails } from '../../farm';
import {
  assignColumn,
  canFillField,
  type ColumnMapping,
  getCellText,
  type HerdTable,
  IMPORT_FIELDS,
  type ImportField,
} from '../parser';

const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_LENGTH = 40;

interface ColumnListProps {
  table: HerdTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

function findSample(table: HerdTable, columnIndex: number): string | undefined {
  const texts = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => getCellText(cells[columnIndex]));
  return texts.find(Boolean)?.slice(0, MAX_SAMPLE_LENGTH);
}

/** One row per field, showing the column that fills it; pressing a row chooses another column. */
export function ColumnList({ table, mapping, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation(['herdImport', 'farm']);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = table.headers.map((header, index) => ({
    value: index,
    label: header || t('columns.numbered', { number: index + 1 }),
    description: findSample(table, index),
  }));
  const shownFields = IMPORT_FIELDS.filter(
    (field) => isExpanded || field === 'tag' || mapping[field] !== undefined,
  );

  function renderField(field: ImportField) {
    const column = columns.find(({ value }) => value === mapping[field]);
    const isMissing = field === 'tag' && !column;
    const fallback = isMissing ? t('columns.tagRequired') : t('columns.unused');
    return (
      <ListRow
        key={field}
        title={t(`farm:fields.${field}`)}
        subtitle={column ? joinDetails([`«${column.label}»`, column.description]) : fallback}
        subtitleTone={isMissing ? 'danger' : undefined}
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <>
      <ListCard>{shownFields.map(renderField)}</ListCard>
      {shownFields.length < IMPORT_FIELDS.length && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('columns.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedField && (
        <SelectSheet<number | null>
          isOpen
          onClose={() => setEditedField(null)}
          title={t(`farm:fields.${editedField}`)}
          options={[
            ...columns.filter(({ label }) => canFillField(label, editedField)),
            { value: null, label: t('columns.unused') },
          ]}
          value={mapping[editedField] ?? null}
          onSelect={(columnIndex) => onChange(assignColumn(mapping, editedField, columnIndex))}
        />
      )}
    </>
  );
}
