import type { EditableItem } from '@yaylov/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Notice } from '../../../components';
import { mergeContent } from '../content/changes';
import { type ContentFields, getLatestContent } from '../content/kinds';
import { getFieldLabel } from '../labels';
import { ChangeTable } from './ChangeTable';
import { StatusBadges } from './StatusBadges';

interface ConflictDialogProps {
  baseItem: EditableItem;
  remoteItem: EditableItem;
  localContent: ContentFields;
  /** Called with what the form should hold on top of `remoteItem`. */
  onResolve: (content: ContentFields | null) => void;
  onClose: () => void;
}

export function ConflictDialog({
  baseItem,
  remoteItem,
  localContent,
  onResolve,
  onClose,
}: ConflictDialogProps): ReactNode {
  const { t } = useTranslation();
  const [baseContent, remoteContent] = [getLatestContent(baseItem), getLatestContent(remoteItem)];
  const merge = mergeContent(baseContent, localContent, remoteContent);
  const fields = merge.conflictingFields.map((field) => getFieldLabel(t, field)).join(', ');
  const footer = (
    <>
      <Button onClick={() => onResolve(remoteContent)}>{t('conflict.takeRemote')}</Button>
      <Button variant="primary" onClick={() => onResolve(merge.content)}>
        {t('conflict.merge')}
      </Button>
    </>
  );
  return (
    <Dialog
      isWide
      title={t('conflict.title')}
      notice={fields && <Notice tone="warning">{t('conflict.overlap', { fields })}</Notice>}
      footer={footer}
      onClose={onClose}
    >
      <p className="text-body">{t('conflict.message')}</p>
      <StatusBadges item={remoteItem} />
      <ChangeTable before={baseContent} after={remoteContent} />
    </Dialog>
  );
}
