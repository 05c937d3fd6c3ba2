import { type ComponentProps, type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  NumberField,
  PickerInput,
  TextField,
  useField,
} from '../../../components';
import { useToday } from '../../../i18n';
import { GroupPickerSheet } from '../components/GroupPickerSheet';
import { useGroup } from '../hooks';
import { type Animal, SEXES } from '../types';
import { useSpeciesOptions } from '../useSpeciesOptions';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type InputProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Partial<ComponentProps<typeof TextField<Values, Output>>>;

export function TagField<Values extends FieldValues, Output>(
  props: InputProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('farm');
  return (
    <TextField
      label={t('fields.tag')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}

/** A flock's weight is that of one average head. */
export function WeightField<Values extends FieldValues, Output>({
  isFlock,
  ...props
}: InputProps<Values, Output> & { isFlock?: boolean }): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const label = t(isFlock ? 'fields.flockWeightKg' : 'fields.weightKg');
  return <NumberField label={label} unit={t('common:units.kg')} {...props} />;
}

export function SpeciesField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('farm');
  const options = useSpeciesOptions();
  return (
    <ChoiceField {...props} label={t('fields.species')} options={options} variant="pictures" />
  );
}

export function SexField<Values extends FieldValues, Output>({
  sexes = SEXES,
  ...props
}: BoundFieldProps<Values, Output> & { sexes?: readonly Animal['sex'][] }): ReactElement {
  const { t } = useTranslation(['farm', 'common']);
  const options = sexes.map((value) => ({ value, label: t(`common:sex.${value}`) }));
  return <ChoiceField {...props} label={t('fields.sex')} options={options} />;
}

export function GroupField<Values extends FieldValues, Output>({
  control,
  name,
}: BoundFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('farm');
  const { text: groupId, setValue } = useField(control, name);
  const { data: group } = useGroup(groupId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.groupName');
  return (
    <>
      <PickerInput
        label={label}
        text={group?.name}
        placeholder={t('groups.none')}
        onPress={() => setIsOpen(true)}
        onClear={() => setValue(null)}
        isOptional
      />
      <GroupPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={groupId}
        onSelect={setValue}
      />
    </>
  );
}

export function AcquiredOnField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('farm');
  const today = useToday();
  return (
    <DateField
      {...props}
      label={t('fields.acquiredOn')}
      hint={t('form.acquiredHint')}
      maxDate={today}
      isOptional
    />
  );
}
