import { endOfDay } from 'date-fns/endOfDay';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormat, useLocale } from '../../i18n';
import { type DatePickerProps, useServices } from '../../services';
import { type CalendarDate, toCalendarDate, toLocalDate } from '../../text';
import type { FieldFrameProps } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { type FieldProps, useField } from './useField';

interface DateTimeInputProps
  extends FieldFrameProps, Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> {
  text: string | null;
  onChange: (value: Date | null) => void;
}

function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function DateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...inputProps
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        {...inputProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        onClear={inputProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          {...{ mode, minimumDate, maximumDate, locale }}
          value={clampDate(value, minimumDate, maximumDate)}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

interface DateLimits {
  minDate?: CalendarDate | null;
  maxDate?: CalendarDate | null;
}

interface DateInputProps extends FieldFrameProps, DateLimits {
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
}

/** A date picker that is not bound to a form. */
export function DateInput({
  value,
  onChange,
  minDate,
  maxDate,
  ...frameProps
}: DateInputProps): ReactNode {
  const format = useFormat();
  const { clock } = useServices();
  return (
    <DateTimeInput
      {...frameProps}
      mode="date"
      text={value ? format.date(value, { hasYear: true }) : null}
      value={value ? toLocalDate(value) : new Date(clock.getTime())}
      minimumDate={minDate ? startOfDay(toLocalDate(minDate)) : undefined}
      maximumDate={maxDate ? endOfDay(toLocalDate(maxDate)) : undefined}
      onChange={(date) => onChange(date && toCalendarDate(date))}
    />
  );
}

/** Holds `YYYY-MM-DD` or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & DateLimits): ReactNode {
  const { text, error, setValue } = useField(control, name);
  return <DateInput {...inputProps} value={text || null} error={error} onChange={setValue} />;
}

function setTimeOfDay(date: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(startOfDay(date), { hours, minutes });
}

/** Holds `HH:mm` or null. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, Output>): ReactNode {
  const format = useFormat();
  const { clock } = useServices();
  const { text, error, setValue } = useField(control, name);
  const now = new Date(clock.getTime());
  return (
    <DateTimeInput
      {...frameProps}
      mode="time"
      text={text || null}
      value={text ? setTimeOfDay(now, text) : now}
      error={error}
      onChange={(date) => setValue(date && format.time(date))}
    />
  );
}
