import type { Dosage, Medication, Species } from '@yaylov/api-client';
import { useState } from 'react';

import { WEIGHT_RANGE_KG } from '../../database';
import { toInputText } from '../../text';
import { type Animal, useAnimal } from '../farm';
import { getDosagesForSpecies, useMedication } from '../reference';
import { type NumberInput, readNumberInput } from './numberInput';

export type DoseCalculatorParams = Partial<{
  animalId: string;
  medicationId: string;
  /** Used while no animal is selected. */
  species: Species;
}>;

export interface DoseSelection {
  /** True while the medication or animal that the route names is being read. */
  isLoading: boolean;
  medication: Medication | null;
  animal: Animal | null;
  species: Species | undefined;
  weight: NumberInput;
  /** False while `weight` is the animal's stored weight. */
  isWeightTyped: boolean;
  /** The dosages for `species`; none for a retired medication. */
  dosages: Dosage[];
  /** Null until the user has chosen among several. */
  dosage: Dosage | null;
  selectMedication: (medicationId: string) => void;
  selectAnimal: (animalId: string) => void;
  selectSpecies: (species: Species) => void;
  selectDosage: (dosage: Dosage | null) => void;
  setWeightText: (text: string) => void;
}

/** Holds what a dose is calculated from. */
export function useDoseSelection(params: DoseCalculatorParams = {}): DoseSelection {
  const [medicationId, selectMedication] = useState(params.medicationId ?? null);
  const [animalId, setAnimalId] = useState(params.animalId ?? null);
  const [selectedSpecies, selectSpecies] = useState(params.species);
  const [selectedDosage, selectDosage] = useState<Dosage | null>(null);
  const [typedWeight, setWeightText] = useState<string | null>(null);
  const medicationQuery = useMedication(medicationId);
  const animalQuery = useAnimal(animalId);

  const medication = medicationQuery.data ?? null;
  const animal = animalQuery.data ?? null;
  const species = animal?.species ?? selectedSpecies;
  const dosages =
    medication && !medication.isRetired ? getDosagesForSpecies(medication, species) : [];
  // A choice made for another medication or species is not among `dosages`, so it lapses.
  const dosage = dosages.find((option) => dosages.length === 1 || option === selectedDosage);
  const weightText = typedWeight ?? toInputText(animal?.weightKg);

  return {
    isLoading:
      (medicationQuery.isLoading && medicationId === params.medicationId) ||
      (animalQuery.isLoading && animalId === params.animalId),
    medication,
    animal,
    species,
    weight: readNumberInput(weightText, WEIGHT_RANGE_KG, 'optionalDecimal'),
    isWeightTyped: typedWeight !== null,
    dosages,
    dosage: dosage ?? null,
    selectMedication,
    selectSpecies,
    selectDosage,
    setWeightText,
    selectAnimal: (id) => {
      setAnimalId(id);
      setWeightText(null);
    },
  };
}
