import { randomUUID } from 'node:crypto';

const UNKNOWN = { status: 'unknown', days: null };

function buildItem(fields) {
  return {
    id: randomUUID(),
    isRetired: false,
    updatedAt: '2027-01-01T05:00:00Z',
    sourceName: 'Test label',
    sourceUrl: 'https://example.com/label',
    additionalSourceUrls: [],
    reviewedBy: null,
    ...fields,
  };
}

export function buildDosage(fields = {}) {
  return {
    species: 'cattle',
    routes: ['subcutaneous'],
    indicationUz: 'Gijja',
    indicationRu: 'Глисты',
    doseBasis: 'per_kg',
    dosePerKgMl: 0.02,
    dosePerKgMlUpper: null,
    doseMl: null,
    doseMlUpper: null,
    doseMgPerKg: null,
    doseMgPerKgUpper: null,
    intervalHours: null,
    maxTreatmentDays: null,
    maxDoseCount: null,
    maxMlPerSite: null,
    maxMlPerAnimal: null,
    minWeightKg: null,
    maxWeightKg: null,
    meatWithdrawal: UNKNOWN,
    milkWithdrawal: UNKNOWN,
    eggWithdrawal: UNKNOWN,
    ...fields,
  };
}

export function buildMedication(fields = {}) {
  return buildItem({
    nameUz: 'Ivermektin',
    nameRu: 'Ивермектин',
    notesUz: null,
    notesRu: null,
    category: 'antiparasitic',
    form: 'injection',
    strengthMgPerMl: 10,
    secondStrengthMgPerMl: null,
    strengthIuPerMl: null,
    contraindicationsUz: [],
    contraindicationsRu: [],
    dosages: [buildDosage()],
    ...fields,
  });
}

export function buildGuide(fields = {}) {
  return buildItem({
    titleUz: 'Zotiljam',
    titleRu: 'Пневмония',
    bodyUz: '## Belgilari\n- Tez nafas\n## Hozir\nAjrating\n## Oldini olish\nShamollating',
    bodyRu: '## Признаки\n- Одышка',
    species: ['cattle'],
    signsUz: ['yoʻtal'],
    signsRu: ['кашель'],
    medicationIds: [],
    requiresIsolation: false,
    isEmergency: false,
    isZoonotic: false,
    ...fields,
  });
}
