import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  DateField,
  FormCard,
  FormScreen,
  Notice,
  NumberField,
  useZodForm,
} from '../../components';
import { useFormat, useToday } from '../../i18n';
import {
  type Animal,
  getAnimalTitle,
  getExactBirthDate,
  LoadedAnimal,
  recordWeights,
  useConfirmWeight,
  WeightField,
} from '../farm';
import { useUndoableWrite } from '../health';
import { MeasurementDrawing } from './MeasurementDrawing';
import { canEstimateWeight } from './rules';
import { createWeighingSchema, type WeighingDraft, type WeighingValues } from './weighingSchema';

function TapeFields({ control }: { control: Control<WeighingValues, unknown, WeighingDraft> }) {
  const { t } = useTranslation(['weights', 'common']);
  return (
    <>
      <MeasurementDrawing />
      {(['girthCm', 'lengthCm'] as const).map((name) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          label={t(`form.${name}.label`)}
          hint={t(`form.${name}.hint`)}
          unit={t('common:units.cm')}
        />
      ))}
    </>
  );
}

function WeighingForm({ animal }: { animal: Animal }) {
  const { t } = useTranslation(['weights', 'farm']);
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const confirmWeight = useConfirmWeight();
  const write = useUndoableWrite();
  const schema = createWeighingSchema(animal, today);
  const form = useZodForm(schema, {
    method: 'scale',
    weightKg: '',
    girthCm: '',
    lengthCm: '',
    weighedOn: today,
  });
  const { control } = form;
  const values = useWatch({ control });
  const draft = schema.safeParse(values).data;
  const formatWeight = (weightKg: number) => format.quantity(weightKg, 'kg');

  const { weightKg, weighedOn } = animal;
  const current = weightKg !== null && weighedOn !== null ? { weightKg, weighedOn } : null;
  const currentText =
    current &&
    t('form.current', {
      weight: formatWeight(current.weightKg),
      date: format.date(current.weighedOn),
    });
  const isBackDated = current && values.weighedOn && values.weighedOn < current.weighedOn;

  async function submitForm(weight: WeighingDraft) {
    const weightText = formatWeight(weight.weightKg);
    if (!(await confirmWeight(animal, weight))) return;
    await write(t('form.saved', { weight: weightText }), (writer) =>
      recordWeights(writer, [{ ...weight, animalId: animal.id }]),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('add')}
      subtitle={getAnimalTitle(animal)}
      form={form}
      onSubmit={submitForm}
      summary={
        draft?.isEstimated && (
          <Notice
            isAlert
            tone="warning"
            icon="tape-measure"
            title={t('form.estimateResult', { weight: formatWeight(draft.weightKg) })}
            message={t(animal.species === 'sheep' ? 'form.sheepCaveat' : 'form.estimateCaveat')}
          />
        )
      }
    >
      <FormCard>
        {canEstimateWeight(animal.species) && (
          <ChoiceField
            control={control}
            name="method"
            label={t('form.method')}
            options={[
              { value: 'scale', label: t('form.scale') },
              { value: 'tape', label: t('form.tape') },
            ]}
          />
        )}
        {values.method === 'tape' ? (
          <TapeFields control={control} />
        ) : (
          <WeightField
            control={control}
            name="weightKg"
            isFlock={animal.isFlock}
            hint={currentText ?? undefined}
            autoFocus
          />
        )}
        <DateField
          control={control}
          name="weighedOn"
          label={t('farm:fields.date')}
          hint={isBackDated ? t('form.backDatedHint') : undefined}
          minDate={getExactBirthDate(animal)}
          maxDate={today}
        />
      </FormCard>
    </FormScreen>
  );
}

export function WeighingFormScreen({ route }: StaticScreenProps<{ animalId: string }>): ReactNode {
  const { t } = useTranslation('weights');
  return (
    <LoadedAnimal title={t('add')} animalId={route.params.animalId}>
      {(animal) => <WeighingForm animal={animal} />}
    </LoadedAnimal>
  );
}
