import { getLocale, i18n } from './instance';
import { LOCALE_DEFINITIONS } from './locale';

function getReason(error: unknown): string | undefined {
  if (typeof error === 'string') return error;
  if (typeof error !== 'object' || error === null || !('reason' in error)) return undefined;
  return typeof error.reason === 'string' ? error.reason : undefined;
}

/** Returns the sentence for `reason` from the `errors` object of any namespace. */
export function findReasonMessage(reason: string, locale = getLocale()): string | undefined {
  const namespaces: object[] = Object.values(LOCALE_DEFINITIONS[locale].catalogue);
  return namespaces
    .flatMap((namespace) =>
      'errors' in namespace ? Object.entries(namespace.errors as Record<string, string>) : [],
    )
    .find(([key]) => key === reason)?.[1];
}

/** `error` is a reason or an object with a `reason`; anything else gives the general sentence. */
export function getErrorMessage(error: unknown): string {
  return findReasonMessage(getReason(error) ?? 'unknown') ?? i18n.t('errors.unknown');
}
