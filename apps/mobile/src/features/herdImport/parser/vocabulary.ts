import type { Animal } from '../../../database';
import { createPhraseLookup } from './words';

/** A word such as "sigir" (cow) gives the sex as well as the species. */
interface AnimalKind {
  species: Animal['species'];
  sex?: Animal['sex'];
}

// Uzbek words also match in Cyrillic, because phrases are compared after transliteration.
export const findAnimalKind = createPhraseLookup<AnimalKind>([
  [
    { species: 'cattle' },
    'qoramol, mol, yirik shoxli mol, buzoq, tana, КРС, крупный рогатый скот, телёнок, телята, cattle, bovine, calf',
  ],
  [
    { species: 'cattle', sex: 'female' },
    'sigir, sigirlar, gʻunajin, корова, коровы, тёлка, тёлочка, нетель, cow, cows, heifer',
  ],
  [
    { species: 'cattle', sex: 'male' },
    'buqa, buqacha, hoʻkiz, novvos, бык, быки, бычок, вол, bull, steer, ox',
  ],
  [{ species: 'sheep' }, 'qoʻy, qoʻylar, qoʻzi, toʻqli, овца, овцы, ягнёнок, sheep, ovine, lamb'],
  [{ species: 'sheep', sex: 'female' }, 'sovliq, овцематка, ярка, ewe'],
  [{ species: 'sheep', sex: 'male' }, 'qoʻchqor, баран, баранчик, валух, ram, wether'],
  [{ species: 'goat' }, 'echki, echkilar, uloq, коза, козы, козлёнок, goat, goats, caprine, kid'],
  [{ species: 'goat', sex: 'female' }, 'козоматка, doe'],
  [{ species: 'goat', sex: 'male' }, 'taka, serka, козёл, buck'],
  [
    { species: 'horse' },
    'ot, otlar, yilqi, toy, qulun, лошадь, лошади, конь, жеребёнок, horse, horses, equine, foal',
  ],
  [{ species: 'horse', sex: 'female' }, 'biya, baytal, кобыла, mare, filly'],
  [{ species: 'horse', sex: 'male' }, 'aygʻir, жеребец, мерин, stallion, gelding, colt'],
  [
    { species: 'poultry' },
    'parranda, tovuq, joʻja, oʻrdak, gʻoz, kurka, bedana, птица, курица, куры, цыплёнок, утка, гусь, индейка, перепел, poultry, chicken, duck, goose, turkey, quail',
  ],
  [{ species: 'poultry', sex: 'female' }, 'makiyon, несушка, hen'],
  [{ species: 'poultry', sex: 'male' }, 'xoʻroz, петух, rooster'],
  [
    { species: 'other' },
    'boshqa, tuya, eshak, quyon, choʻchqa, другое, другой, прочие, верблюд, осёл, кролик, свинья, other, camel, donkey, rabbit, pig',
  ],
]);

export const findSex = createPhraseLookup<Animal['sex']>([
  ['female', 'urgʻochi, urgʻ, moda, самка, женский, жен, ж, female, f, ♀'],
  ['male', 'erkak, erk, e, nar, самец, мужской, муж, male, m, ♂'],
  ['unknown', 'nomaʼlum, неизвестно, неизвестен, не указан, unknown'],
]);

export const findDisposalReason = createPhraseLookup<NonNullable<Animal['disposalReason']>>([
  ['sold', 'sotilgan, sotildi, продан, продана, продано, sold'],
  ['slaughtered', 'soʻyilgan, soʻyildi, забит, забита, забито, забой, slaughtered'],
  [
    'died',
    'oʻlgan, oʻldi, nobud, nobud boʻlgan, nobud boʻldi, пал, пала, пало, падёж, погиб, погибла, dead, died',
  ],
  ['lost', 'yoʻqolgan, yoʻqoldi, потерян, потеряна, потеряно, пропал, пропала, lost'],
]);
