import type { EditableItem, ItemWrite, ReferenceKind } from '@yaylov/api-client';
import {
  zFeedContent,
  zGuideContent,
  zMedicationContent,
  zReferenceKind,
  zVaccineTemplateContent,
} from '@yaylov/api-client/zod';
import type { z } from 'zod';

export type Content = ItemWrite['content'];
/** Content whose kind does not matter, or whose schema may be an earlier one. */
export type ContentFields = Record<string, unknown>;

export const REFERENCE_KINDS = zReferenceKind.options;

export const CONTENT_SCHEMAS: Record<ReferenceKind, z.ZodObject> = {
  medication: zMedicationContent,
  guide: zGuideContent,
  vaccine_template: zVaccineTemplateContent,
  feed: zFeedContent,
};

/** What the editor opens: the draft when there is one. Null for an item that is not saved yet. */
export function getLatestContent(item: EditableItem): Content | null {
  return item.draftContent ?? item.publishedContent;
}

/** Returns the name in `language`, then the name in the other one; a missing name is left out. */
export function listNames(content: ContentFields | null, language: string): string[] {
  const names = [content?.nameUz ?? content?.titleUz, content?.nameRu ?? content?.titleRu];
  return (language === 'ru' ? names.reverse() : names).filter((name) => typeof name === 'string');
}
