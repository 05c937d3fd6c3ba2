// These rules check a number's form. The server also checks it against each country's numbering plan.
const SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const UZBEK_NUMBER = /^(?:\+?998)?(20|33|[5-9]\d)(\d{3})(\d{2})(\d{2})$/;
const FOREIGN_NUMBER = /^\+(?!998)[1-9]\d{7,14}$/;

/** Returns the E.164 form (`+998901234567`), or null when `text` is not a valid number. */
export function parsePhone(text: string): string | null {
  const number = text.replace(SEPARATORS, '').replace(/^00/, '+');
  if (UZBEK_NUMBER.test(number)) return number.replace(UZBEK_NUMBER, '+998$1$2$3$4');
  return FOREIGN_NUMBER.test(number) ? number : null;
}

/** Formats as `+998 90 123 45 67`. Text that is not a valid number is returned unchanged. */
export function formatPhone(text: string): string {
  return parsePhone(text)?.replace(UZBEK_NUMBER, '+998 $1 $2 $3 $4') ?? text;
}
