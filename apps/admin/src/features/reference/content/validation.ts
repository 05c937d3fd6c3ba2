import type { ReferenceKind } from '@yaylov/api-client';
import type { z } from 'zod';

import type { Catalogue } from '../../../i18n';
import { isDosedPerKg } from './formValues';
import { CONTENT_SCHEMAS, type ContentFields } from './kinds';

const RANGE_FIELDS = ['dosePerKgMl', 'doseMl', 'doseMgPerKg'];
export const WITHDRAWAL_FIELDS = ['meatWithdrawal', 'milkWithdrawal', 'eggWithdrawal'] as const;
const REQUIRED_TEXT_FIELDS = ['name', 'title', 'body'];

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
function findSchemaIssues(kind: ReferenceKind, content: ContentFields): ContentIssue[] {
  const issues =
    CONTENT_SCHEMAS[kind].safeParse(content, { reportInput: true }).error?.issues ?? [];
  // All lines of a list share one input, so a line's index is dropped from the path.
  return issues.map((issue) => ({
    path: issue.path.join('.').replace(/\.\d+$/, ''),
    ...describeSchemaIssue(issue),
  }));
}

function findDosageIssues(dosage: ContentFields): ContentIssue[] {
  const issues: ContentIssue[] = [];
  const volumeField = isDosedPerKg(dosage.doseBasis) ? 'dosePerKgMl' : 'doseMl';
  if (dosage[volumeField] === null) issues.push({ path: volumeField, rule: 'required' });
  for (const field of RANGE_FIELDS) {
    const [lower, upper] = [dosage[field], dosage[`${field}Upper`]];
    if (upper !== null && (lower === null || Number(upper) <= Number(lower))) {
      issues.push({ path: `${field}Upper`, rule: 'range' });
    }
  }
  for (const field of WITHDRAWAL_FIELDS) {
    const { status, days } = dosage[field] as ContentFields;
    if (status === 'period' && days === null)
      issues.push({ path: `${field}.days`, rule: 'required' });
  }
  return issues;
}

/** Adds the rules between fields, which OpenAPI cannot express, so each is shown at its input. */
export function findContentIssues(kind: ReferenceKind, content: ContentFields): ContentIssue[] {
  const missingTexts = REQUIRED_TEXT_FIELDS.filter(
    (field) => content[`${field}Uz`] === null && content[`${field}Ru`] === null,
  );
  const dosages = (content.dosages as ContentFields[] | undefined) ?? [];
  return [
    ...findSchemaIssues(kind, content),
    ...missingTexts.map((field): ContentIssue => ({ path: `${field}Uz`, rule: 'oneLanguage' })),
    ...dosages.flatMap((dosage, index) =>
      findDosageIssues(dosage).map((issue) => ({
        ...issue,
        path: `dosages.${index}.${issue.path}`,
      })),
    ),
  ];
}
