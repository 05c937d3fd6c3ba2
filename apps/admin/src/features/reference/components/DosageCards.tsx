import type { Dosage } from '@yaylov/api-client';
import {
  zAdministrationRoute,
  zDosage,
  zDoseBasis,
  zSpecies,
  zWithdrawalStatus,
} from '@yaylov/api-client/zod';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '../../../components';
import { BLANK_DOSAGE, type FormValues, isDosedPerKg, toContent } from '../content/formValues';
import { BilingualInput, ChipsInput, NumberInput, SelectInput } from './inputs';
import { WorkedDose } from './WorkedDose';

const LIMIT_FIELDS = [
  'intervalHours',
  'maxDoseCount',
  'maxTreatmentDays',
  'maxMlPerSite',
  'maxMlPerAnimal',
  'minWeightKg',
  'maxWeightKg',
];

function InputGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className="grid gap-3">
      <h3 className="flex items-center gap-3 text-xs font-bold tracking-wider text-muted uppercase after:h-px after:flex-1 after:bg-border">
        {title}
      </h3>
      {children}
    </div>
  );
}

function WithdrawalInput({ name, label }: { name: string; label: string }): ReactNode {
  const status: unknown = useWatch({ name: `${name}.status` });
  return (
    <div
      role="group"
      aria-label={label}
      className={`grid gap-2 ${status === 'period' ? 'grid-cols-[2fr_1fr]' : ''}`}
    >
      <SelectInput name={`${name}.status`} label={label} options={zWithdrawalStatus.options} />
      {status === 'period' && <NumberInput name={`${name}.days`} />}
    </div>
  );
}

function DosageCard({ index, onRemove }: { index: number; onRemove?: () => void }): ReactNode {
  const { t } = useTranslation();
  const path = `dosages.${index}`;
  const values: FormValues = useWatch({ name: path }) ?? BLANK_DOSAGE;
  const volumeField = isDosedPerKg(values.doseBasis) ? 'dosePerKgMl' : 'doseMl';
  const productField = values.species === 'poultry' ? 'eggWithdrawal' : 'milkWithdrawal';
  const withdrawalFields = ['meatWithdrawal', productField] as const;
  const dosage: Dosage | undefined = zDosage.safeParse(toContent(values)).data;
  const removeButton = onRemove && (
    <Button variant="plain" icon={Trash2} onClick={onRemove} className="-my-2">
      {t('editor.removeDosage')}
    </Button>
  );
  const renderNumberInput = (field: string) => (
    <NumberInput key={field} name={`${path}.${field}`} />
  );

  return (
    <Card title={t('editor.dosage', { number: index + 1 })} action={removeButton}>
      <div className="grid gap-4 md:grid-cols-2">
        <SelectInput name={`${path}.species`} options={zSpecies.options} />
        <SelectInput name={`${path}.doseBasis`} options={zDoseBasis.options} />
      </div>
      <BilingualInput name={`${path}.indication`} rowCount={1} />
      <ChipsInput name={`${path}.routes`} options={zAdministrationRoute.options} />
      <InputGroup title={t('editor.sections.dose')}>
        <div className="grid grid-cols-2 gap-4 xl:grid-cols-4">
          {[volumeField, `${volumeField}Upper`, 'doseMgPerKg', 'doseMgPerKgUpper'].map(
            renderNumberInput,
          )}
        </div>
        {dosage && dosage[volumeField] !== null && <WorkedDose dosage={dosage} />}
      </InputGroup>
      <InputGroup title={t('editor.sections.limits')}>
        <div className="grid grid-cols-2 gap-4 xl:grid-cols-4">
          {LIMIT_FIELDS.map(renderNumberInput)}
        </div>
      </InputGroup>
      <InputGroup title={t('editor.sections.withdrawal')}>
        <div className="grid gap-4 md:grid-cols-2">
          {withdrawalFields.map((field) => (
            <WithdrawalInput key={field} name={`${path}.${field}`} label={t(`fields.${field}`)} />
          ))}
        </div>
      </InputGroup>
    </Card>
  );
}

export function DosageCards(): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'dosages' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <DosageCard
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        icon={Plus}
        className="border-dashed"
        onClick={() => append(BLANK_DOSAGE, { focusName: `dosages.${fields.length}.species` })}
      >
        {t('editor.addDosage')}
      </Button>
    </>
  );
}
