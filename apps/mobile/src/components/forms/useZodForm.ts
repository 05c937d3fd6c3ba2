import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '../../i18n';

/** Validates on submit, and from then on after every change. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    // The fallback replaces zod's English text for a rule that has no message of its own.
    resolver: zodResolver(schema, { error: () => i18n.t('validation.invalid') }),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
