/**
 * Stems of loanwords whose Cyrillic spelling has a letter (ц, ь, ъ, я) that the Latin spelling
 * does not show. A stem matches the start of a word; its final ь is dropped before a suffix.
 */
export const CYRILLIC_STEMS: Record<string, string> = {
  albendazol: 'альбендазол',
  aprel: 'апрель',
  auksion: 'аукцион',
  avtomobil: 'автомобиль',
  dekabr: 'декабрь',
  fassiolyoz: 'фасциолёз',
  fevral: 'февраль',
  filtr: 'фильтр',
  iyul: 'июль',
  iyun: 'июнь',
  kalendar: 'календарь',
  kalsiy: 'кальций',
  kobalt: 'кобальт',
  koksidi: 'кокциди',
  kompyuter: 'компьютер',
  konsentr: 'концентр',
  kuryer: 'курьер',
  model: 'модель',
  moniezioz: 'мониезиоз',
  nol: 'ноль',
  noyabr: 'ноябрь',
  nyukasl: 'ньюкасл',
  obyekt: 'объект',
  oksitotsin: 'окситоцин',
  oktabr: 'октябрь',
  parol: 'пароль',
  profil: 'профиль',
  rol: 'роль',
  salmonell: 'сальмонелл',
  seftiofur: 'цефтиофур',
  sentabr: 'сентябрь',
  sentner: 'центнер',
  shprits: 'шприц',
  shvis: 'швиц',
  sibir: 'сибирь',
  sulfa: 'сульфа',
  vaksin: 'вакцин',
  yanvar: 'январь',
};

/** Brands, abbreviations and species names that Cyrillic text writes in Latin letters. Case matters. */
// prettier-ignore
export const LATIN_NAMES = [
  'Android', 'Apple', 'Crashlytics', 'Emoji', 'Excel', 'Firebase', 'Fluent', 'Google', 'Microsoft',
  'CSV', 'GPS', 'ID', 'IP', 'JSON', 'LA', 'MIT', 'PDF', 'QR', 'SMS', 'UTF', 'XLSX', 'XLS',
  'Babesia', 'divergens',
];
