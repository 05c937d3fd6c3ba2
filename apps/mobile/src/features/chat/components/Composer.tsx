import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  getTileStyle,
  IconButton,
  inputStyles,
  Row,
  Text,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { createId, useLocalMutation } from '../../../sync';
import { colors, radius, sizes, spacing } from '../../../theme';
import { Photo, usePhotoPicker } from '../../photos';
import { type MessageContent, queueMessage } from '../unsentMessages';

const MAX_MESSAGE_LENGTH = 2000;

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const toast = useToast();
  const [text, setText] = useState('');
  const [photoId, setPhotoId] = useState<string | null>(null);
  const { pickPhoto, isPicking } = usePhotoPicker({
    onPick: setPhotoId,
    getDraft: () => text,
    restoreDraft: setText,
  });
  const queue = useLocalMutation(
    ({ db }, content: MessageContent) =>
      queueMessage(db, { id: createId(), conversationId, ...content }),
    {
      onError: (error, content) => {
        setText(content.text);
        setPhotoId(content.photoId);
        toast.showError(error);
      },
    },
  );
  const hasContent = text.trim() !== '' || photoId !== null;
  const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    queue.mutate({ text: text.trim(), photoId });
    setText('');
    setPhotoId(null);
  }

  return (
    <>
      <UnsavedChangesGuard hasChanges={hasContent} />
      {photoId && (
        <Row gap="md">
          <Photo photoId={photoId} style={getTileStyle('md')} />
          <Text variant="label" style={styles.fill}>
            {t('composer.photoAttached')}
          </Text>
          <IconButton
            icon="close"
            label={t('composer.removePhoto')}
            onPress={() => setPhotoId(null)}
          />
        </Row>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('common:validation.tooLong', { max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end" style={styles.controls}>
        <View style={[inputStyles.box, styles.box, isTooLong && inputStyles.invalidBox]}>
          <TextInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            value={text}
            onChangeText={setText}
            style={[inputStyles.text, styles.input]}
          />
          <IconButton
            icon="camera-outline"
            color="primary"
            label={t('composer.addPhoto')}
            isDisabled={isPicking}
            onPress={() => void pickPhoto()}
          />
        </View>
        <IconButton
          variant="primary"
          icon="send"
          label={t('common:actions.send')}
          isDisabled={!hasContent || isTooLong}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  box: { flex: 1, alignItems: 'flex-end', borderRadius: radius.listCard },
  input: {
    maxHeight: sizes.textArea,
    paddingLeft: spacing.lg,
    paddingRight: 0,
    paddingVertical: spacing.md,
    textAlignVertical: 'center',
  },
});
