import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Column,
  FieldFrame,
  getTileStyle,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useField,
} from '../../components';
import { borderWidths, colors, radius, spacing } from '../../theme';
import { Photo } from './Photo';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoFieldProps<Values extends FieldValues, Output> {
  /** All its values are restored if the app is destroyed while the camera is open. */
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isOptional?: boolean;
}

/** A form field whose value is the id of a photo from the camera or the gallery, or null. */
export function PhotoField<Values extends FieldValues, Output>({
  form,
  name,
  ...frameProps
}: PhotoFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation('photos');
  const { text: photoId, error, setValue } = useField(form.control, name);
  const { pickPhoto, isPicking } = usePhotoPicker({
    onPick: setValue,
    getDraft: () => form.getValues(),
    restoreDraft: (values) => form.reset(values, { keepDefaultValues: true, keepFieldsRef: true }),
  });
  const actionLabel = t(photoId ? 'replace' : 'add');

  const emptyTile = (
    <View style={[styles.tile, styles.emptyTile]}>
      {isPicking ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="camera-plus-outline" size="lg" color="primary" />
      )}
    </View>
  );

  return (
    <FieldFrame {...frameProps} error={error}>
      <Row gap="xs">
        <Touchable
          aria-label={actionLabel}
          aria-busy={isPicking}
          disabled={isPicking}
          onPress={() => void pickPhoto()}
          style={styles.picker}
        >
          {photoId && !isPicking ? <Photo photoId={photoId} style={styles.tile} /> : emptyTile}
          <Column gap="xxs" isFlexible>
            <Text variant="label" color="primary">
              {actionLabel}
            </Text>
            {photoId === '' && <Text variant="caption">{t('sources')}</Text>}
          </Column>
        </Touchable>
        {photoId !== '' && (
          <IconButton icon="trash-can-outline" label={t('remove')} onPress={() => setValue(null)} />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
  },
  tile: { ...getTileStyle('lg'), borderRadius: radius.card },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thin,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
