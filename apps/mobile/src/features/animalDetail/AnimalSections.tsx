import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components';
import { BreedingSection, useHasBreedingSection } from '../breeding';
import type { Animal } from '../farm';
import { AnimalFeedingSection } from '../feeding';
import { FlockChangesSection } from '../flocks';
import { AnimalHistorySection, AnimalVaccinationsSection } from '../health';
import { AboutSection } from './AboutSection';

interface Section {
  value: string;
  label: string;
  Content: ComponentType<{ animal: Animal }>;
  isHidden?: boolean;
}

/** The section chips, and the content of the chosen one. The first section opens by default. */
export function AnimalSections({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation(['animalDetail', 'breeding', 'flocks']);
  const [chosenValue, setChosenValue] = useState<string | null>(null);
  const hasBreedingSection = useHasBreedingSection(animal);

  const sections: Section[] = [
    { value: 'history', label: t('history'), Content: AnimalHistorySection },
    {
      value: 'flock',
      label: t('flocks:section'),
      Content: FlockChangesSection,
      isHidden: !animal.isFlock,
    },
    { value: 'vaccinations', label: t('vaccinations'), Content: AnimalVaccinationsSection },
    {
      value: 'breeding',
      label: t('breeding:section'),
      Content: BreedingSection,
      isHidden: !hasBreedingSection,
    },
    {
      value: 'feeding',
      label: t('feeding'),
      Content: AnimalFeedingSection,
      isHidden: animal.status !== 'active',
    },
    { value: 'about', label: t('about'), Content: AboutSection },
  ];

  const shownSections = sections.filter(({ isHidden }) => !isHidden);
  const section = shownSections.find(({ value }) => value === chosenValue) ?? shownSections[0];
  return (
    <>
      <ChipRow
        label={t('sections')}
        options={shownSections}
        value={section?.value}
        onChange={setChosenValue}
      />
      {section && <section.Content animal={animal} />}
    </>
  );
}
