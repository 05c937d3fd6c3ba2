import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Icon, Row, Text, useConfirm, useToast } from '../../../components';
import type { UnsentMessage } from '../../../database';
import { getErrorMessage } from '../../../i18n';
import { useLocalMutation } from '../../../sync';
import { deleteUnsentMessage, setFailureReason } from '../unsentMessages';
import { MessageBubble } from './MessageBubble';

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const confirm = useConfirm();
  const options = { onError: useToast().showError };
  const retry = useLocalMutation(({ db }) => setFailureReason(db, message.id, null), options);
  const discard = useLocalMutation(({ db }) => deleteUnsentMessage(db, message.id), options);

  async function confirmDiscard(): Promise<void> {
    const confirmLabel = t('common:actions.delete');
    if (await confirm({ title: t('discardTitle'), confirmLabel, isDestructive: true })) {
      discard.mutate();
    }
  }

  if (message.failureReason === null) {
    return (
      <MessageBubble isOwn text={message.text} photoId={message.photoId}>
        <Icon name="clock-outline" size="sm" color="neutral" label={t('delivery.queued')} />
      </MessageBubble>
    );
  }
  return (
    <Column gap="xs" align="flex-end">
      <MessageBubble isOwn text={message.text} photoId={message.photoId}>
        <Icon name="alert-circle" size="sm" color="danger" />
        <Text variant="badge" color="danger">
          {t('delivery.failed')}
        </Text>
      </MessageBubble>
      <Text role="alert" variant="caption" color="danger" align="right">
        {getErrorMessage(message.failureReason)}
      </Text>
      <Row isWrapping justify="flex-end">
        <Button
          isCompact
          variant="text"
          label={t('common:actions.delete')}
          onPress={() => void confirmDiscard()}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => retry.mutate()}
        />
      </Row>
    </Column>
  );
}
