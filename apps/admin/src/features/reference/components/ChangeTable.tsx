import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type FieldChange,
  getDosages,
  listFieldChanges,
  pairDosages,
  trimCommonLines,
} from '../content/changes';
import type { ContentFields } from '../content/kinds';
import { formatFieldValue, getFieldLabel } from '../labels';
import { useMedicationNames } from '../useMedicationNames';

interface ChangeTableProps {
  before: ContentFields | null;
  after: ContentFields | null;
}

export function ChangeTable({ before, after }: ChangeTableProps): ReactNode {
  const { t } = useTranslation();
  const medicationNames = useMedicationNames();

  function formatValue(field: string, value: unknown): string {
    const isLinkList = field === 'medicationIds' && Array.isArray(value);
    return formatFieldValue(
      t,
      field,
      isLinkList ? value.map((id: string) => medicationNames.get(id) ?? id) : value,
    );
  }

  function renderChange({ field, before, after }: FieldChange): ReactNode {
    const [beforeText, afterText] = trimCommonLines(
      formatValue(field, before),
      formatValue(field, after),
    );
    return (
      <tr
        key={field}
        className="border-t border-border align-top wrap-anywhere whitespace-pre-line *:px-4 *:py-2.5"
      >
        <th scope="row" className="font-medium text-body">
          {getFieldLabel(t, field)}
        </th>
        <td className={beforeText ? 'bg-danger-fill text-danger' : 'text-muted'}>
          {beforeText || '—'}
        </td>
        <td className={afterText ? 'bg-success-fill font-semibold text-success' : 'text-muted'}>
          {afterText || '—'}
        </td>
      </tr>
    );
  }

  const dosageGroups = pairDosages(getDosages(before), getDosages(after)).map((pair, index) => {
    const species = formatValue('species', (pair.after ?? pair.before)?.species);
    const name = pair.after
      ? t('editor.dosage', { number: index + 1 })
      : t('changes.removedDosage');
    return { heading: `${name} · ${species}`, changes: listFieldChanges(pair.before, pair.after) };
  });
  const ownChanges = listFieldChanges(before, after).filter(({ field }) => field !== 'dosages');
  const groups = [{ heading: null, changes: ownChanges }, ...dosageGroups].filter(
    ({ changes }) => changes.length > 0,
  );

  if (groups.length === 0) return <p className="text-muted">{t('changes.none')}</p>;
  return (
    <div className="overflow-clip rounded-xl border border-border">
      <table className="w-full table-fixed text-left text-[13px]">
        <thead className="bg-subtle text-xs text-muted">
          <tr className="*:px-4 *:py-2.5 *:font-semibold">
            <th scope="col">{t('changes.field')}</th>
            <th scope="col">{t('changes.before')}</th>
            <th scope="col">{t('changes.after')}</th>
          </tr>
        </thead>
        {groups.map(({ heading, changes }, index) => (
          <tbody key={index}>
            {heading && (
              <tr className="border-t border-border">
                <th scope="rowgroup" colSpan={3} className="px-4 py-2.5 font-bold">
                  {heading}
                </th>
              </tr>
            )}
            {changes.map(renderChange)}
          </tbody>
        ))}
      </table>
    </div>
  );
}
