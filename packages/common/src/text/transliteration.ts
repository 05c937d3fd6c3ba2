import { CYRILLIC_STEMS, LATIN_NAMES } from './cyrillicExceptions';

/** Every character that users type in place of U+02BB and U+02BC. */
export const APOSTROPHE_PATTERN = /['‘’ʻʼ`´ʹ′]/g;

// prettier-ignore
const CYRILLIC_TO_LATIN: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'x', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ъ: 'ʼ', ы: 'i', ь: '', э: 'e', ю: 'yu', я: 'ya',
  ў: 'oʻ', қ: 'q', ғ: 'gʻ', ҳ: 'h',
};

// prettier-ignore
const LATIN_TO_CYRILLIC: Record<string, string> = {
  a: 'а', b: 'б', d: 'д', e: 'е', f: 'ф', g: 'г', h: 'ҳ', i: 'и', j: 'ж', k: 'к', l: 'л',
  m: 'м', n: 'н', o: 'о', p: 'п', q: 'қ', r: 'р', s: 'с', t: 'т', u: 'у', v: 'в', x: 'х',
  y: 'й', z: 'з', "'": 'ъ', "o'": 'ў', "g'": 'ғ', "s'h": 'сҳ', sh: 'ш', ch: 'ч', ts: 'ц',
  ye: 'е', yo: 'ё', yu: 'ю', ya: 'я',
};

// "yoʻ" is й + ў. "ts" is ц in loanwords, but т + с before the suffixes -siz, -sin and -sa.
const LATIN_LETTER_PATTERN = /s'h|[og]'|yo(?!')|y[eua]|[sc]h|ts(?=e|i(?!z|n(?:mi|lar)?$))|[a-z']/gi;
const LATIN_WORD_PATTERN = /[a-z]+(?:['‘’ʻʼ`][a-z]+)*(?:(?<=[og])['‘’ʻ`])?/gi;
const STEM_PATTERN = new RegExp(`^(?:${Object.keys(CYRILLIC_STEMS).join('|')})`, 'i');
const LATIN_NAME_PATTERN = new RegExp(`^(?:${LATIN_NAMES.join('|')})(?![A-Z])`);
const CYRILLIC_WORD_PATTERN = /[а-яёўқғҳ]+/gi;

function copyCase(sourceLetter: string, sourceWord: string, replacement: string): string {
  if (sourceWord.length > 1 && sourceWord === sourceWord.toUpperCase()) {
    return replacement.toUpperCase();
  }
  if (sourceLetter === sourceLetter.toLowerCase()) return replacement;
  return replacement.charAt(0).toUpperCase() + replacement.slice(1);
}

function isSyllableStart(word: string, index: number): boolean {
  return index === 0 || /[aeiouаеёиоуэюяўъь]/i.test(word.charAt(index - 1));
}

function convertWordToLatin(word: string): string {
  return word.replace(/./g, (letter, index: number) => {
    const key = letter.toLowerCase();
    const latin = key === 'е' && isSyllableStart(word, index) ? 'ye' : CYRILLIC_TO_LATIN[key];
    return copyCase(letter, word, latin ?? letter);
  });
}

function replaceKnownStem(word: string): string {
  return word.replace(STEM_PATTERN, (stem) => {
    const cyrillic = CYRILLIC_STEMS[stem.toLowerCase()] ?? stem;
    const hasSuffix = stem.length < word.length;
    return copyCase(stem.charAt(0), word, hasSuffix ? cyrillic.replace(/ь$/, '') : cyrillic);
  });
}

function convertWordToCyrillic(typedWord: string): string {
  const name = LATIN_NAME_PATTERN.exec(typedWord)?.[0];
  if (name) return name + convertWordToCyrillic(typedWord.slice(name.length));
  // "w" and a lone "c" are not Uzbek letters: the word is a brand or a Latin name.
  if (/w|c(?!h)/i.test(typedWord)) return typedWord;
  const word = replaceKnownStem(typedWord.replace(APOSTROPHE_PATTERN, "'"));
  return word
    .replace(LATIN_LETTER_PATTERN, (letter, index: number) => {
      const key = letter.toLowerCase();
      const cyrillic = key === 'e' && isSyllableStart(word, index) ? 'э' : LATIN_TO_CYRILLIC[key];
      return copyCase(letter, word, cyrillic ?? letter);
    })
    .replace(/([кн])сия/g, '$1ция')
    .replace(/(ми|кса)тсин/g, '$1цин');
}

/** Converts Uzbek or Russian Cyrillic to the Uzbek Latin alphabet. Other characters are kept. */
export function transliterateToLatin(text: string): string {
  return text.replace(CYRILLIC_WORD_PATTERN, convertWordToLatin);
}

/** Converts Uzbek Latin to Cyrillic by rule, and by the lists in cyrillicExceptions.ts. */
export function transliterateToCyrillic(text: string): string {
  return text.replace(LATIN_WORD_PATTERN, convertWordToCyrillic);
}
