import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpeciesPicture, ListRow } from '../../../components';
import { useFormat } from '../../../i18n';
import { getAnimalTitle, joinDetails } from '../../farm';
import type { AnimalValues, ImportPlan, NewAnimal, RowError, Weighing } from '../parser';

const MAX_SHOWN_VALUE_LENGTH = 60;

export type PreviewItem = { key: string } & (
  | { section: 'errors'; error: RowError }
  | { section: 'updates'; update: ImportPlan['updates'][number] }
  | { section: 'newAnimals'; animal: NewAnimal }
  | { section: 'weighings'; weighing: Weighing }
);

/** What needs the user's attention comes first. */
export function listPreviewItems(plan: ImportPlan): PreviewItem[] {
  return [
    ...plan.errors.map((error) => ({ section: 'errors', error }) as const),
    ...plan.updates.map((update) => ({ section: 'updates', update }) as const),
    ...plan.newAnimals.map((animal) => ({ section: 'newAnimals', animal }) as const),
    ...plan.weighings.map((weighing) => ({ section: 'weighings', weighing }) as const),
  ].map((item, index) => ({ ...item, key: String(index) }));
}

export function PreviewRow({ item }: { item: PreviewItem }): ReactElement {
  const { t } = useTranslation(['herdImport', 'farm', 'common']);
  const format = useFormat();

  const describeBirth = ({ birthDate, isBirthDateApproximate }: AnimalValues) =>
    birthDate &&
    (isBirthDateApproximate ? `≈${format.age(birthDate)}` : format.numericDate(birthDate));

  function describeChanges(changes: AnimalValues): string {
    const texts = [
      ['name', changes.name],
      ['sex', changes.sex && t(`common:sex.${changes.sex}`)],
      ['breed', changes.breed],
      ['birthDate', describeBirth(changes)],
      ['groupName', changes.groupName],
      ['acquiredOn', changes.acquiredOn && format.numericDate(changes.acquiredOn)],
      ['status', changes.disposalReason && t(`farm:disposalReason.${changes.disposalReason}`)],
      ['notes', changes.notes?.slice(0, MAX_SHOWN_VALUE_LENGTH)],
    ] as const;
    return joinDetails(
      texts.map(([field, text]) => text && `${t(`farm:fields.${field}`)}: ${text}`),
    );
  }

  switch (item.section) {
    case 'errors': {
      const { rowNumber, reason, field, value } = item.error;
      const cause = t(`rowErrors.${reason}`, {
        field: field && t(`farm:fields.${field}`),
        value: value.slice(0, MAX_SHOWN_VALUE_LENGTH),
      });
      return (
        <ListRow
          icon="alert-circle-outline"
          tone="danger"
          title={t('preview.row', { number: rowNumber })}
          subtitle={cause}
        />
      );
    }
    case 'updates': {
      const { animal, changes } = item.update;
      return (
        <ListRow
          picture={getSpeciesPicture(animal.species, animal.sex)}
          title={getAnimalTitle(animal)}
          subtitle={describeChanges(changes)}
        />
      );
    }
    case 'newAnimals': {
      const { animal } = item;
      return (
        <ListRow
          picture={getSpeciesPicture(animal.species, animal.sex)}
          title={getAnimalTitle(animal)}
          subtitle={joinDetails([
            t(`common:animalKind.${animal.species}.${animal.sex}`),
            describeBirth(animal),
            animal.groupName,
          ])}
          badge={
            animal.disposalReason && { label: t(`farm:disposalReason.${animal.disposalReason}`) }
          }
        />
      );
    }
    case 'weighings': {
      const { tag, weightKg, weighedOn } = item.weighing;
      return (
        <ListRow
          icon="weight-kilogram"
          tone="success"
          title={tag}
          subtitle={joinDetails([format.quantity(weightKg, 'kg'), format.numericDate(weighedOn)])}
        />
      );
    }
  }
}
