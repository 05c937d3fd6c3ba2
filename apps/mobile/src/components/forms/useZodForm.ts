import { toNestErrors } from '@hookform/resolvers';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '../../i18n';

/** Metro resolves the library's `zodResolver` to CommonJS, which bundles react-hook-form twice. */
function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, _, options) => {
    // The fallback replaces zod's English text for a rule that has no message of its own.
    const result = schema.safeParse(values, { error: () => i18n.t('validation.invalid') });
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errors[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** Validates on submit, and from then on after every change. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
