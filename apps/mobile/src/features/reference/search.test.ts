import { buildDosage, buildGuide, buildMedication } from '../../testing/referenceFactories';
import { matchesGuide, matchesMedication } from './search';

test.each(['iverm', 'ИВЕРМЕКТИН', 'gijja', 'глисты'])('finds a medication by "%s"', (query) => {
  expect(matchesMedication(buildMedication(), query)).toBe(true);
});

test.each(['zotiljam', 'пневмония', "yo'tal", 'йўтал', 'кашель'])(
  'finds a guide by "%s"',
  (query) => {
    expect(matchesGuide(buildGuide(), query)).toBe(true);
  },
);

test('does not find another strength of a drug through its indications', () => {
  const dosages = [buildDosage({ indicationUz: 'Zotiljamni davolash' })];
  const medication = buildMedication({ nameUz: 'Oksitetratsiklin 5%', dosages });

  expect(matchesMedication(medication, 'Oksitetratsiklin LA')).toBe(false);
});

test('does not match a missing translation', () => {
  expect(matchesMedication(buildMedication({ nameRu: null }), 'null')).toBe(false);
});
