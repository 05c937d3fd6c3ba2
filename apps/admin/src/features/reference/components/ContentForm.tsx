import type { ReferenceKind } from '@yaylov/api-client';
import {
  zFeedCategory,
  zMedicationCategory,
  zMedicationForm,
  zSpecies,
} from '@yaylov/api-client/zod';
import type { ComponentType, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ExternalLink } from '../../../components';
import { CONTENT_SCHEMAS } from '../content/kinds';
import { DosageCards } from './DosageCards';
import {
  BilingualInput,
  CheckboxInput,
  ChipsInput,
  NumberInput,
  SelectInput,
  TextInput,
} from './inputs';
import { MedicationLinksInput } from './MedicationLinksInput';

function MedicationCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('editor.sections.general')} description={t('editor.hints.unknownFigure')}>
        <BilingualInput name="name" />
        <div className="grid gap-4 md:grid-cols-2">
          <SelectInput name="category" options={zMedicationCategory.options} />
          <SelectInput name="form" options={zMedicationForm.options} />
        </div>
        <div className="grid gap-4 md:grid-cols-3">
          <NumberInput name="strengthMgPerMl" />
          <NumberInput name="secondStrengthMgPerMl" />
          <NumberInput name="strengthIuPerMl" />
        </div>
        <BilingualInput name="contraindications" rowCount={2} hint={t('editor.hints.lines')} />
        <BilingualInput name="notes" rowCount={2} />
      </Card>
      <DosageCards />
    </>
  );
}

function GuideCards(): ReactNode {
  const { t } = useTranslation();
  const requiresIsolation: boolean = useWatch({ name: 'requiresIsolation' });
  return (
    <>
      <Card title={t('editor.sections.general')}>
        <BilingualInput name="title" />
        <ChipsInput name="species" options={zSpecies.options} />
        <div className="grid gap-3">
          <CheckboxInput name="isEmergency" />
          <CheckboxInput name="isZoonotic" />
          <CheckboxInput name="requiresIsolation" />
        </div>
        {!requiresIsolation && <MedicationLinksInput />}
      </Card>
      <Card title={t('editor.sections.text')}>
        <BilingualInput name="signs" rowCount={3} hint={t('editor.hints.lines')} />
        <BilingualInput name="body" rowCount={12} hint={t('editor.hints.body')} />
      </Card>
    </>
  );
}

function VaccineTemplateCards(): ReactNode {
  const { t } = useTranslation();
  const isOnceInLife: boolean = useWatch({ name: 'isOnceInLife' });
  return (
    <>
      <Card title={t('editor.sections.general')}>
        <BilingualInput name="name" />
        <ChipsInput name="species" options={zSpecies.options} />
        <BilingualInput name="notes" rowCount={3} />
      </Card>
      <Card title={t('editor.sections.schedule')} description={t('editor.hints.unknownFigure')}>
        <div className="grid gap-4 md:grid-cols-3">
          <NumberInput name="firstDoseAgeDays" />
          <NumberInput name="boosterAfterDays" />
          {!isOnceInLife && <NumberInput name="repeatIntervalMonths" />}
        </div>
        <CheckboxInput name="isOnceInLife" />
      </Card>
    </>
  );
}

function FeedCards(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('editor.sections.general')}>
        <BilingualInput name="name" />
        <div className="grid gap-4 md:grid-cols-2">
          <SelectInput name="category" options={zFeedCategory.options} />
        </div>
        <BilingualInput name="notes" rowCount={2} />
      </Card>
      <Card title={t('editor.sections.nutrition')} description={t('editor.hints.nutrition')}>
        <div className="grid gap-4 md:grid-cols-3">
          <NumberInput name="dryMatterPercent" />
          <NumberInput name="crudeProteinPercent" />
          <NumberInput name="energyMjPerKg" />
        </div>
      </Card>
    </>
  );
}

const CARDS_BY_KIND: Record<ReferenceKind, ComponentType> = {
  medication: MedicationCards,
  guide: GuideCards,
  vaccine_template: VaccineTemplateCards,
  feed: FeedCards,
};

function SourceCard({ kind }: { kind: ReferenceKind }): ReactNode {
  const { t } = useTranslation();
  const sourceUrl = CONTENT_SCHEMAS[kind].shape.sourceUrl.safeParse(
    useWatch({ name: 'sourceUrl' }),
  ).data;
  return (
    <Card
      title={t('editor.sections.source')}
      description={t('editor.hints.source')}
      action={sourceUrl && <ExternalLink href={sourceUrl}>{t('editor.openSource')}</ExternalLink>}
    >
      <div className="grid gap-4 md:grid-cols-2">
        <TextInput name="sourceName" />
        <TextInput name="reviewedBy" hint={t('editor.hints.reviewedBy')} />
      </div>
      <TextInput name="sourceUrl" inputMode="url" />
      <TextInput name="additionalSourceUrls" rowCount={2} hint={t('editor.hints.lines')} />
    </Card>
  );
}

export function ContentForm({ kind }: { kind: ReferenceKind }): ReactNode {
  const Cards = CARDS_BY_KIND[kind];
  return (
    <>
      <Cards />
      <SourceCard kind={kind} />
    </>
  );
}
