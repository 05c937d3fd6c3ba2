import { getErrorReason } from '@yaylov/common/http';
import { getLocale, i18n } from './instance';
import { LOCALE_DEFINITIONS } from './locale';

function getReason(error: unknown): string {
  if (typeof error === 'string') return error;
  const hasReason = typeof error === 'object' && error !== null && 'reason' in error;
  return hasReason && typeof error.reason === 'string' ? error.reason : getErrorReason(error);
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

/** `error` is a reason, an object with a `reason`, or a failed request. Others get a general text. */
export function getErrorMessage(error: unknown): string {
  return findReasonMessage(getReason(error)) ?? i18n.t('errors.unknown');
}
