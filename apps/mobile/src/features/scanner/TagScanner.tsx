import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Notice,
  PermissionDenied,
  QueryView,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import { useServices } from '../../services';
import { borderWidths, colors, radius, sizes, spacing } from '../../theme';
import { parseScannedTag } from './parseScannedTag';

const VIEWFINDER_HEIGHT = sizes.cover + 2 * spacing.xxl;

interface TagScannerProps {
  /** Called once. Mount the scanner again to read another tag. */
  onScan: (tag: string) => void;
}

function Viewfinder({ onScan }: TagScannerProps): ReactElement {
  const { t } = useTranslation('scanner');
  const { barcodeScanner, haptics } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  // The camera reports a code on every frame, faster than a render.
  const hasScannedRef = useRef(false);

  function handleCode(code: string) {
    if (hasScannedRef.current) return;
    const tag = parseScannedTag(code);
    setIsUnreadable(tag === null);
    if (tag === null) return;
    hasScannedRef.current = true;
    haptics.notifySuccess();
    onScan(tag);
  }

  return (
    <>
      <View style={styles.camera}>
        <barcodeScanner.Preview onScan={handleCode} style={StyleSheet.absoluteFill} />
        <View style={styles.frame} />
      </View>
      {isUnreadable ? (
        <Notice isAlert tone="warning" title={t('notATag.title')} message={t('notATag.message')} />
      ) : (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('hint')}
        </Text>
      )}
    </>
  );
}

/** Asks for the camera, then reads a tag's barcode or QR code. */
export function TagScanner({ onScan }: TagScannerProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { barcodeScanner } = useServices();
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => barcodeScanner.requestPermission(),
    networkMode: 'always',
    gcTime: 0,
    retry: false,
    // The system's permission dialog takes the focus, so refetching on focus would ask in a loop.
    refetchOnWindowFocus: false,
  });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="100%" height={VIEWFINDER_HEIGHT} />
    </Skeleton>
  );

  return (
    <QueryView isCompact query={permission} skeleton={skeleton}>
      {(isGranted) =>
        isGranted ? (
          <Viewfinder onScan={onScan} />
        ) : (
          <PermissionDenied isCompact message={t('permissionDenied')}>
            <Button
              isCompact
              variant="text"
              label={t('common:actions.retry')}
              onPress={() => void permission.refetch()}
            />
          </PermissionDenied>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  camera: {
    height: VIEWFINDER_HEIGHT,
    padding: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radius.listCard,
    backgroundColor: colors.backdrop,
  },
  frame: {
    flex: 1,
    borderWidth: borderWidths.control,
    borderColor: colors.onPrimary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
