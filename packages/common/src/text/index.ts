export * from './calendarDate';
export * from './numbers';
export * from './phone';
export * from './search';
export { transliterateToCyrillic, transliterateToLatin } from './transliteration';
