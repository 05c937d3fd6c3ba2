import type { Medication, MedicationForm } from '@yaylov/api-client';
import type { ReactNode } from 'react';

import { type IconName, ListRow, type ListRowProps } from '../../../components';
import { useFormat } from '../../../i18n';
import { useMedicationText } from '../useMedicationText';

export const FORM_ICONS: Record<MedicationForm, IconName> = {
  injection: 'needle',
  oral: 'bottle-tonic-plus-outline',
  pour_on: 'water-outline',
  intramammary: 'eyedropper',
  infusion: 'iv-bag',
};

export function MedicationRow({
  medication,
  ...rowProps
}: { medication: Medication } & Partial<ListRowProps>): ReactNode {
  const format = useFormat();
  const text = useMedicationText();
  return (
    <ListRow
      icon={FORM_ICONS[medication.form]}
      tone="success"
      title={format.localized(medication, 'name')}
      subtitle={text.summary(medication)}
      {...rowProps}
    />
  );
}
