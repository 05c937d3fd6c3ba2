import { useEffect } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import type { RecordOutput, RecordValues } from './recordSchema';

/** An edit validates only its own field again, but these errors depend on other fields too. */
export function useRevalidation({
  control,
  trigger,
}: UseFormReturn<RecordValues, unknown, RecordOutput>): void {
  const { isSubmitted } = useFormState({ control });
  const [type, medicationName, doseMl] = useWatch({
    control,
    name: ['type', 'medicationName', 'doseMl'],
  });
  useEffect(() => {
    if (isSubmitted) void trigger(['diagnosis', 'medicationName']);
  }, [isSubmitted, trigger, type, medicationName, doseMl]);
}
