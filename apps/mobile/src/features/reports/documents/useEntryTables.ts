import { useTranslation } from 'react-i18next';

import type { HealthRecord, Vaccination } from '../../../database';
import { useFormat } from '../../../i18n';
import { getAnimalTitle } from '../../farm';
import { getApplicableProducts, getWithdrawalEndDate, useHealthText } from '../../health';
import type { AnimalIdentity, HealthEntries } from './queries';
import type { DocumentTable } from './renderDocument';

type RecordEntry = HealthEntries['records'][number];
type VaccinationEntry = HealthEntries['vaccinations'][number];

interface Column<Entry> {
  title: string;
  widthPercent: number;
  getText: (entry: Entry) => string | null;
}

function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

function buildTable<Entry>(entries: Entry[], columns: Column<Entry>[]) {
  return { columns, rows: entries.map((entry) => columns.map(({ getText }) => getText(entry))) };
}

/**
 * Returns a function that lays out health entries as a table of records and one of vaccinations.
 * The `farm` scope names each entry's animal. Private notes are never printed.
 */
export function useEntryTables(): (
  entries: HealthEntries,
  scope: 'animal' | 'farm',
) => DocumentTable[] {
  const { t } = useTranslation(['reports', 'health', 'common']);
  const format = useFormat();
  const text = useHealthText();

  const describeAnimal = (animal: AnimalIdentity) =>
    joinLines([getAnimalTitle(animal), t(`common:animalKind.${animal.species}.${animal.sex}`)]);

  const describeVet = ({ vetName, confirmedByVetId }: HealthRecord | Vaccination) =>
    joinLines([vetName, confirmedByVetId !== null && t('columns.confirmed')]);

  const describeDose = ({ doseMl, courseDayCount: count }: HealthRecord) =>
    joinLines([text.getDoseText(doseMl), count > 1 && t('common:counts.days', { count })]);

  const describeWithdrawal = (record: RecordEntry) =>
    joinLines(
      getApplicableProducts(record).map((product) => {
        const period = record[`${product}Withdrawal`];
        if (!period) return null;
        const endDate = period.days == null ? null : getWithdrawalEndDate(record, period.days);
        const value = endDate ? format.numericDate(endDate) : text.getPeriodText(period);
        return `${t(`health:product.${product}`)}: ${value}`;
      }),
    );

  const describeStatus = ({ doneDate }: Vaccination) =>
    t(`health:vaccination.statuses.${doneDate ? 'done' : 'due'}`);

  return ({ records, vaccinations }, scope) => {
    const isFarm = scope === 'farm';
    const recordTable = buildTable<RecordEntry>(records, [
      {
        title: t('columns.date'),
        widthPercent: 11,
        getText: ({ date }) => format.numericDate(date),
      },
      {
        title: t(isFarm ? 'columns.animal' : 'columns.type'),
        widthPercent: 15,
        getText: (record) => (isFarm ? describeAnimal(record) : t(`health:type.${record.type}`)),
      },
      { title: t('columns.diagnosis'), widthPercent: 14, getText: ({ diagnosis }) => diagnosis },
      { title: t('columns.medication'), widthPercent: 18, getText: text.getMedicationName },
      { title: t('columns.dose'), widthPercent: 9, getText: describeDose },
      { title: t('columns.withdrawal'), widthPercent: 21, getText: describeWithdrawal },
      { title: t('columns.vet'), widthPercent: 12, getText: describeVet },
    ]);
    const vaccinationTable = buildTable<VaccinationEntry>(vaccinations, [
      {
        title: t('columns.date'),
        widthPercent: 11,
        getText: ({ doneDate, dueDate }) => format.numericDate(doneDate ?? dueDate),
      },
      {
        title: t(isFarm ? 'columns.animal' : 'columns.status'),
        widthPercent: 15,
        getText: isFarm ? describeAnimal : describeStatus,
      },
      { title: t('columns.vaccine'), widthPercent: 41, getText: text.getVaccineName },
      { title: t('columns.vet'), widthPercent: 33, getText: describeVet },
    ]);
    const emptyText = t('tables.empty');
    return [
      { ...recordTable, emptyText, title: t(isFarm ? 'tables.treatments' : 'tables.records') },
      { ...vaccinationTable, emptyText, title: t('tables.vaccinations') },
    ];
  };
}
