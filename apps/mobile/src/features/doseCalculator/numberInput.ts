import { fieldSchemas } from '../../i18n';

export interface NumberInput {
  text: string;
  /** Null while `text` is blank or invalid. */
  value: number | null;
  error: string | undefined;
}

/** Validates on every keystroke, because the dose follows the text with no submit step. */
export function readNumberInput(
  text: string,
  limits: { min: number; max: number },
  type: 'optionalDecimal' | 'decimal' | 'optionalInteger',
): NumberInput {
  const result = fieldSchemas[type](limits).safeParse(text);
  return { text, value: result.data ?? null, error: result.error?.issues[0]?.message };
}
