import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'UZ';

/** Returns the E.164 form (`+998901234567`), or null when `text` is not a valid number. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, ''), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats as `+998 90 123 45 67`. Text that is not a valid number is returned unchanged. */
export function formatPhone(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(parsePhone(text) ?? '');
  return phoneNumber?.formatInternational() ?? text;
}
