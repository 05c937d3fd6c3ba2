import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type EditableItem, getEditableItem, publishItem, saveItemDraft } from '@yaylov/api-client';
import { getErrorStatus } from '@yaylov/common/http';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { type Resolver, set, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { type FormValues, toContent, toFormValues } from './content/formValues';
import { type Content, type ContentFields, getLatestContent } from './content/kinds';
import { fetchRuleIssues, findSchemaIssues } from './content/validation';
import { formatFigure } from './labels';

const CONFLICT_STATUS = 409;

interface ItemEditor {
  /** The stored item that the form is based on. Its version goes with each write. */
  item: EditableItem;
  form: UseFormReturn<FormValues, unknown, Content>;
  saveDraft: UseMutationResult<void, Error, Content>;
  publish: UseMutationResult<void, Error, Content>;
  /** The other admin's version, after a write was refused as stale. */
  conflictingItem: EditableItem | null;
  dismissConflict: () => void;
  /** Bases the form on `item`, with `content` as unsaved edits. */
  loadItem: (item: EditableItem, content?: ContentFields | null) => void;
}

function createResolver(
  { kind }: EditableItem,
  t: TFunction,
): Resolver<FormValues, unknown, Content> {
  return async (values) => {
    const content = toContent(values);
    const issues = [...findSchemaIssues(kind, content), ...(await fetchRuleIssues(kind, content))];
    if (issues.length === 0) return { values: content as Content, errors: {} };
    const errors = {};
    for (const { path, rule, limit = 0 } of issues.reverse()) {
      set(errors, path, {
        type: rule,
        message: t(`validation.${rule}`, { limit: formatFigure(limit) }),
      });
    }
    return { values: {}, errors };
  };
}

export function useItemEditor(initialItem: EditableItem): ItemEditor {
  const { t } = useTranslation();
  const showToast = useToast();
  const [item, setItem] = useState(initialItem);
  const [conflictingItem, setConflictingItem] = useState<EditableItem | null>(null);
  const { id, kind, version } = item;
  const form = useForm({
    defaultValues: toFormValues(kind, getLatestContent(item)),
    resolver: createResolver(item, t),
  });

  function loadItem(nextItem: EditableItem, content?: ContentFields | null): void {
    setItem(nextItem);
    setConflictingItem(null);
    form.reset(toFormValues(kind, getLatestContent(nextItem)));
    if (content) form.reset(toFormValues(kind, content), { keepDefaultValues: true });
  }

  async function writeContent(
    send: typeof saveItemDraft,
    content: Content,
    confirmation: string,
  ): Promise<void> {
    try {
      loadItem((await send({ path: { id }, body: { kind, version, content } })).data);
      showToast(confirmation);
    } catch (error) {
      if (getErrorStatus(error) !== CONFLICT_STATUS) throw error;
      setConflictingItem((await getEditableItem({ path: { id } })).data);
    }
  }

  return {
    item,
    form,
    saveDraft: useMutation({
      mutationFn: (content: Content) =>
        writeContent(saveItemDraft, content, t('editor.draftSaved')),
    }),
    publish: useMutation({
      mutationFn: (content: Content) => writeContent(publishItem, content, t('publish.done')),
    }),
    conflictingItem,
    dismissConflict: () => setConflictingItem(null),
    loadItem,
  };
}
