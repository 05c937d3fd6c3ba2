import type { Dosage, Medication } from '@yaylov/api-client';
import { useState } from 'react';

import { formatFigures, getCourseDayCount, getDosagesForSpecies } from '../../reference';
import { type NumberInput, readNumberInput } from '../../doseCalculator';
import { type Animal, SPECIES, type Species } from '../../farm';
import { applyRate, getRateLimits, type Regimens } from './planDoses';

interface Choice {
  dosage?: Dosage;
  rateText?: string;
  courseDayCount?: number;
}

/** The label's dosages for one species among the animals, and what the user chose from them. */
export interface SpeciesChoice {
  species: Species;
  animals: Animal[];
  /** Empty when the medication does not list `species`. */
  dosages: Dosage[];
  /** Null until the user has chosen among several `dosages`. */
  selection: { dosage: Dosage; rate: NumberInput; courseDayCount: number } | null;
  selectDosage: (dosage: Dosage | undefined) => void;
  adjust: (changes: Omit<Choice, 'dosage'>) => void;
}

interface RegimenChoices {
  choices: SpeciesChoice[];
  /** Null while a listed species lacks its dosage or a valid rate. */
  regimens: Regimens | null;
}

function readSelection(dosages: Dosage[], choice: Choice): SpeciesChoice['selection'] {
  const dosage = dosages.find((option) => dosages.length === 1 || option === choice.dosage);
  if (!dosage) return null;
  const limits = getRateLimits(dosage);
  return {
    dosage,
    rate: readNumberInput(choice.rateText ?? formatFigures([limits.min]), limits, 'decimal'),
    courseDayCount: choice.courseDayCount ?? getCourseDayCount(dosage),
  };
}

function buildRegimens(choices: SpeciesChoice[]): Regimens | null {
  const regimens: Regimens = {};
  for (const { species, dosages, selection } of choices) {
    if (dosages.length === 0) continue;
    if (selection?.rate.value == null) return null;
    regimens[species] = {
      dosage: applyRate(selection.dosage, selection.rate.value),
      courseDayCount: selection.courseDayCount,
    };
  }
  return regimens;
}

export function useRegimens(medication: Medication | null, animals: Animal[]): RegimenChoices {
  // Keyed by medication and species, so a rate typed for one medication never applies to another.
  const [storedChoices, setStoredChoices] = useState<Record<string, Choice>>({});
  if (!medication || medication.isRetired) return { choices: [], regimens: null };

  const choices = SPECIES.flatMap((species): SpeciesChoice | [] => {
    const speciesAnimals = animals.filter((animal) => animal.species === species);
    if (speciesAnimals.length === 0) return [];
    const key = `${medication.id}/${species}`;
    const choice = storedChoices[key] ?? {};
    const storeChoice = (value: Choice) => setStoredChoices({ ...storedChoices, [key]: value });
    const dosages = getDosagesForSpecies(medication, species);
    return {
      species,
      animals: speciesAnimals,
      dosages,
      selection: readSelection(dosages, choice),
      selectDosage: (dosage) => storeChoice({ dosage }),
      adjust: (changes) => storeChoice({ ...choice, ...changes }),
    };
  });
  return { choices, regimens: buildRegimens(choices) };
}
