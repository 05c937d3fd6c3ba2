import { checkContentRules, type ReferenceKind } from '@yaylov/api-client';
import type { z } from 'zod';

import type { Catalogue } from '../../../i18n';
import { CONTENT_SCHEMAS, type ContentFields } from './kinds';

export interface ContentIssue {
  /** The name of the input: `dosages.0.doseMl`. */
  path: string;
  rule: keyof Catalogue['validation'];
  limit?: number;
}

function describeSchemaIssue(issue: z.core.$ZodIssue): Omit<ContentIssue, 'path'> {
  if (issue.input === null) return { rule: 'required' };
  switch (issue.code) {
    case 'invalid_type':
      return { rule: issue.expected === 'int' ? 'integer' : 'number' };
    case 'too_small':
      return issue.origin === 'array'
        ? { rule: 'chooseOne' }
        : { rule: 'min', limit: Number(issue.minimum) };
    case 'too_big': {
      const rules: Partial<Record<string, ContentIssue['rule']>> = {
        string: 'maxLength',
        array: 'maxCount',
      };
      return { rule: rules[issue.origin] ?? 'max', limit: Number(issue.maximum) };
    }
    default:
      return { rule: /Urls?\b/.test(issue.path.join('.')) ? 'url' : 'invalid' };
  }
}

/** The limits of single fields, generated from the server's schemas. */
export function findSchemaIssues(kind: ReferenceKind, content: ContentFields): ContentIssue[] {
  const issues =
    CONTENT_SCHEMAS[kind].safeParse(content, { reportInput: true }).error?.issues ?? [];
  // All lines of a list share one input, so a line's index is dropped from the path.
  return issues.map((issue) => ({
    path: issue.path.join('.').replace(/\.\d+$/, ''),
    ...describeSchemaIssue(issue),
  }));
}

/**
 * The rules between fields, which only the server knows. A failed request gives no issue: the
 * write that follows is validated too, and reports its own failure.
 */
export async function fetchRuleIssues(
  kind: ReferenceKind,
  content: ContentFields,
): Promise<ContentIssue[]> {
  const response = await checkContentRules({ body: { kind, content } }).catch(() => null);
  return (response?.data.violations ?? []).map(({ path, rule }) => ({
    // A text that both languages lack is flagged at the first of its two inputs.
    path: rule === 'oneLanguage' ? path.replace(/Ru$/, 'Uz') : path,
    rule,
  }));
}
