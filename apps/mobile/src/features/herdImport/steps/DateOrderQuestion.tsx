import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCards, SectionLabel } from '../../../components';
import { useFormat, useToday } from '../../../i18n';
import { type DateOrder, parseDateText } from '../parser';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

interface DateOrderQuestionProps {
  /** A date from the file that can be read either way. */
  example: string;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  example,
  value,
  onChange,
}: DateOrderQuestionProps): ReactElement {
  const { t } = useTranslation('herdImport');
  const format = useFormat();
  const today = useToday();
  const question = t('columns.dateQuestion', { value: example });
  const options = DATE_ORDERS.map((order) => {
    const reading = parseDateText(example, order, today);
    const label =
      typeof reading === 'string' ? example : format.date(reading.date, { hasYear: true });
    return { value: order, label, description: t(`columns.${order}`) };
  });

  return (
    <>
      <SectionLabel title={question} />
      <OptionCards label={question} options={options} value={value} onChange={onChange} />
    </>
  );
}
