import { StackActions, useNavigation } from '@react-navigation/native';
import { createLot, type LotResponse } from '@yaylov/api-client';
import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import {
  ChipRow,
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  MoneyField,
  StatusStrip,
  TextField,
  TimeField,
  useToast,
  useZodForm,
} from '../../../components';
import { useServerClock } from '../../../session';
import { createId } from '../../../sync';
import { formatNumber, parseMoney, toCalendarDate } from '../../../text';
import { AnimalPickerField, useAnimal, useSendAnimal } from '../../farm';
import { useUploadPhoto } from '../../photos';
import { OpenLotNotice } from '../AnimalAuction';
import { useRefetchLots } from '../lotQueries';
import { LotPreview } from './LotPreview';
import {
  createLotSchema,
  DURATIONS,
  getEndsAt,
  type LotFormOutput,
  MAX_DURATION_DAYS,
} from './lotSchema';

const DEFAULT_STEP_UZS = 100_000;
const STEP_PRESETS_UZS = [50_000, DEFAULT_STEP_UZS, 500_000];

export type LotFormProps = {
  animalId?: string;
  /** The terms of an unsold lot that is listed again. */
  terms?: Pick<LotResponse, 'startPriceUzs' | 'stepUzs' | 'description'>;
};

export function LotForm({ animalId, terms }: LotFormProps): ReactNode {
  const { t } = useTranslation(['auction', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const sendAnimal = useSendAnimal();
  const uploadPhoto = useUploadPhoto();
  const refetchLots = useRefetchLots();
  const [lotId] = useState(createId);
  const [schema] = useState(() => createLotSchema(() => clock.now()));
  const form = useZodForm(schema, {
    animalId: animalId ?? null,
    startPriceUzs: terms ? formatNumber(terms.startPriceUzs) : '',
    stepUzs: formatNumber(terms?.stepUzs ?? DEFAULT_STEP_UZS),
    duration: 'day',
    endDate: null,
    endTime: null,
    description: terms?.description ?? '',
  });
  const { control } = form;
  const animalField = useController({ control, name: 'animalId' });
  const [startPriceText, stepText, duration, endDate, endTime] = useWatch({
    control,
    name: ['startPriceUzs', 'stepUzs', 'duration', 'endDate', 'endTime'],
  });
  const { data: animal } = useAnimal(animalField.field.value);

  async function publishLot(values: LotFormOutput): Promise<void> {
    await sendAnimal(values.animalId);
    if (animal?.photoId) await uploadPhoto(animal.photoId);
    const body = {
      id: lotId,
      animalId: values.animalId,
      startPriceUzs: values.startPriceUzs,
      stepUzs: values.stepUzs,
      endsAt: (getEndsAt(values, clock.now()) ?? clock.now()).toISOString(),
      description: values.description,
    };
    await createLot({ body });
    void refetchLots();
    toast.show(t('form.published'));
    navigation.dispatch(StackActions.replace('Lot', { lotId }));
  }

  return (
    <FormScreen
      title={t('form.title')}
      strip={!isOnline && <StatusStrip icon="wifi-off" message={t('form.needsInternet')} />}
      form={form}
      submitLabel={t('form.publish')}
      onSubmit={publishLot}
    >
      <OpenLotNotice animalId={animalField.field.value} />
      <FormCard title={t('form.offer')}>
        <AnimalPickerField
          label={t('form.animal')}
          value={animalField.field.value}
          onChange={animalField.field.onChange}
          error={animalField.fieldState.error?.message}
        />
        <MoneyField control={control} name="startPriceUzs" label={t('lot.startPrice')} />
        <MoneyField
          control={control}
          name="stepUzs"
          label={t('lot.step')}
          hint={t('form.stepHint')}
        />
        <ChipRow
          isWrapping
          label={t('form.stepPresets')}
          options={STEP_PRESETS_UZS.map((value) => ({
            value,
            label: t('form.thousands', { number: value / 1000 }),
          }))}
          value={parseMoney(stepText)}
          onChange={(value) =>
            form.setValue('stepUzs', formatNumber(value), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </FormCard>
      <FormCard title={t('form.terms')}>
        <ChoiceField
          control={control}
          name="duration"
          label={t('form.duration')}
          options={DURATIONS.map((value) => ({ value, label: t(`form.durations.${value}`) }))}
        />
        {duration === 'custom' && (
          <>
            <DateField
              control={control}
              name="endDate"
              label={t('form.endDate')}
              minDate={toCalendarDate(clock.now())}
              maxDate={toCalendarDate(addDays(clock.now(), MAX_DURATION_DAYS))}
            />
            <TimeField control={control} name="endTime" label={t('form.endTime')} />
          </>
        )}
        <TextField
          multiline
          isOptional
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
        />
      </FormCard>
      {animal && (
        <LotPreview
          animal={animal}
          priceUzs={parseMoney(startPriceText)}
          endsAt={getEndsAt({ duration, endDate, endTime }, clock.now())}
        />
      )}
    </FormScreen>
  );
}
