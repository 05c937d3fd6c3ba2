import type { ReactNode } from 'react';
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
} from '../../components';
import { borderWidths, colors, radius, spacing } from '../../theme';
import { Photo } from './Photo';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoFieldProps {
  label: string;
  value: string | null;
  onChange: (photoId: string | null) => void;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** A form field whose value is the id of a photo from the camera or the gallery. */
export function PhotoField({ value, onChange, ...frameProps }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('photos');
  const { pickPhoto, isPicking } = usePhotoPicker();
  const actionLabel = t(value ? 'replace' : 'add');

  async function pickAndChange(): Promise<void> {
    const photoId = await pickPhoto();
    if (photoId) {
      onChange(photoId);
    }
  }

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
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Touchable
          aria-label={actionLabel}
          aria-busy={isPicking}
          disabled={isPicking}
          onPress={() => void pickAndChange()}
          style={styles.picker}
        >
          {value && !isPicking ? <Photo photoId={value} style={styles.tile} /> : emptyTile}
          <Column gap="xxs" isFlexible>
            <Text variant="label" color="primary">
              {actionLabel}
            </Text>
            <Text variant="caption">{t('sources')}</Text>
          </Column>
        </Touchable>
        {value && (
          <IconButton icon="trash-can-outline" label={t('remove')} onPress={() => onChange(null)} />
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
