import {
  discardItemDraft,
  type EditableItem,
  getEditableItem,
  retireItem,
} from '@yaylov/api-client';
import { Archive, Send, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { Badge, Button, DecisionDialog, ErrorNotice, Notice } from '../../components';
import { Page } from '../../layout/Page';
import { ConflictDialog } from './components/ConflictDialog';
import { ContentForm } from './components/ContentForm';
import { PublishDialog } from './components/PublishDialog';
import { StatusBadges } from './components/StatusBadges';
import { CONFIRMED_NAVIGATION, UnsavedChangesGuard } from './components/UnsavedChangesGuard';
import { toContent } from './content/formValues';
import { type Content, getLatestContent, listNames } from './content/kinds';
import { useItemEditor } from './useItemEditor';

interface ItemEditorProps {
  initialItem: EditableItem;
  listPath: string;
}

export function ItemEditor({ initialItem, listPath }: ItemEditorProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const { item, form, saveDraft, publish, conflictingItem, ...editor } = useItemEditor(initialItem);
  const [reviewedContent, setReviewedContent] = useState<Content | null>(null);
  const [pendingDecision, setPendingDecision] = useState<'retire' | 'discardDraft' | null>(null);
  const { isDirty, isSubmitting, errors } = form.formState;
  const isBusy = isSubmitting || saveDraft.isPending;
  const title = listNames(getLatestContent(item), i18n.language)[0] ?? t(`items.new.${item.kind}`);
  const request = { path: { id: item.id }, body: { version: item.version } };

  async function retire(): Promise<void> {
    const unsavedContent = isDirty ? readContent() : undefined;
    editor.loadItem((await retireItem(request)).data, unsavedContent);
  }

  async function discardDraft(): Promise<void> {
    await discardItemDraft(request);
    if (item.status === 'draft') {
      await navigate(listPath, { replace: true, state: CONFIRMED_NAVIGATION });
    } else {
      editor.loadItem((await getEditableItem({ path: request.path })).data);
    }
  }

  /** Includes what was typed while the server checked the submitted values. */
  function readContent(): Content {
    return toContent(form.getValues()) as Content;
  }

  function openReview(): void {
    saveDraft.reset();
    publish.reset();
    setReviewedContent(readContent());
  }

  const actions = (
    <>
      {item.status === 'published' && (
        <Button icon={Archive} onClick={() => setPendingDecision('retire')}>
          {t('decisions.retire.label')}
        </Button>
      )}
      {item.draftContent && !isDirty ? (
        <Button key="discard" icon={Trash2} onClick={() => setPendingDecision('discardDraft')}>
          {t('decisions.discardDraft.label')}
        </Button>
      ) : (
        <Button
          key="save"
          disabled={!isDirty}
          isPending={isBusy}
          onClick={form.handleSubmit(() => saveDraft.mutate(readContent()))}
        >
          {t('editor.saveDraft')}
        </Button>
      )}
      <Button
        variant="primary"
        icon={Send}
        disabled={isBusy || (!isDirty && !item.draftContent && item.status === 'published')}
        onClick={form.handleSubmit(openReview)}
      >
        {t('editor.review')}
      </Button>
    </>
  );
  const subtitle = (
    <span className="flex flex-wrap gap-1.5">
      <StatusBadges item={item} />
      {isDirty && <Badge tone="warning">{t('editor.unsaved')}</Badge>}
    </span>
  );
  const notice =
    Object.keys(errors).length > 0 ? (
      <Notice tone="danger">{t('editor.hasErrors')}</Notice>
    ) : (
      <ErrorNotice error={saveDraft.error} />
    );

  return (
    <Page title={title} subtitle={subtitle} backPath={listPath} actions={actions} notice={notice}>
      <FormProvider {...form}>
        {/* The response replaces the form's values, so nothing may be typed while it is awaited. */}
        <fieldset disabled={saveDraft.isPending} className="grid min-w-0 gap-5">
          <ContentForm kind={item.kind} />
        </fieldset>
      </FormProvider>
      {isDirty && <UnsavedChangesGuard />}
      {reviewedContent && (
        <PublishDialog
          item={item}
          content={reviewedContent}
          isPending={publish.isPending}
          error={publish.error}
          onPublish={() =>
            publish.mutate(reviewedContent, { onSuccess: () => setReviewedContent(null) })
          }
          onClose={() => setReviewedContent(null)}
        />
      )}
      {conflictingItem && (
        <ConflictDialog
          baseItem={item}
          remoteItem={conflictingItem}
          localContent={readContent()}
          onResolve={(content) => editor.loadItem(conflictingItem, content)}
          onClose={editor.dismissConflict}
        />
      )}
      {pendingDecision && (
        <DecisionDialog
          title={t(`decisions.${pendingDecision}.label`)}
          subtitle={title}
          decisions={[
            {
              name: pendingDecision,
              isDestructive: true,
              submit: { retire, discardDraft }[pendingDecision],
            },
          ]}
          onClose={() => setPendingDecision(null)}
        />
      )}
    </Page>
  );
}
