import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components';
import { useAccount } from '../../sync';
import { tones } from '../../theme';
import { type PhotoSize, useRemoteSource } from './useRemoteSource';

export interface PhotoProps {
  photoId: string | null | undefined;
  size?: PhotoSize;
  contentFit?: ImageProps['contentFit'];
  /** Must give the photo its dimensions. */
  style?: StyleProp<ViewStyle>;
  /** Shown when there is no photo, and while it cannot be loaded. */
  fallback?: ReactNode;
  /** Omit it for a decorative photo, which screen readers skip. */
  accessibilityLabel?: string;
}

type LayerProps = Pick<PhotoProps, 'contentFit' | 'fallback'>;
type SourceProps = LayerProps & { photoId: string; size: PhotoSize };

function ImageLayer({ fallback, ...imageProps }: LayerProps & ImageProps): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && fallback}
      <Image
        {...imageProps}
        accessibilityLabel=""
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function RemoteImage({ photoId, size, ...layerProps }: SourceProps): ReactNode {
  const { source, attemptIndex, reportFailure } = useRemoteSource(photoId, size);
  // The thumbnail arrives sooner on a slow connection, and is more often cached for offline use.
  const fallback =
    size === 'full' ? (
      <RemoteImage {...layerProps} photoId={photoId} size="thumbnail" />
    ) : (
      layerProps.fallback
    );
  return (
    <ImageLayer
      key={attemptIndex}
      contentFit={layerProps.contentFit}
      fallback={fallback}
      source={source}
      cachePolicy="memory-disk"
      onError={reportFailure}
    />
  );
}

function LocalOrRemoteImage({ photoId, size, ...layerProps }: SourceProps): ReactNode {
  const { photoQueue } = useAccount();
  const { data: localUri, isPending } = useQuery({
    queryKey: ['localPhotoUri', photoId],
    queryFn: () => photoQueue.getLocalUri(photoId),
    networkMode: 'always',
    staleTime: Infinity,
  });

  if (isPending) {
    return layerProps.fallback;
  }
  return localUri ? (
    <ImageLayer {...layerProps} source={{ uri: localUri }} cachePolicy="memory" />
  ) : (
    <RemoteImage {...layerProps} photoId={photoId} size={size} />
  );
}

function Placeholder(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, styles.placeholder]}>
      <Icon name="image-outline" size="lg" />
    </View>
  );
}

/** Shows the file of a photo that was picked on this phone, or else the server's copy. */
export function Photo({
  photoId,
  size = 'thumbnail',
  contentFit = 'cover',
  style,
  fallback = <Placeholder />,
  accessibilityLabel,
}: PhotoProps): ReactNode {
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.frame, style]}>
      {photoId ? (
        // The key resets the loading state when a list recycles the row.
        <LocalOrRemoteImage
          key={photoId}
          photoId={photoId}
          size={size}
          contentFit={contentFit}
          fallback={fallback}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: tones.neutral.fill },
});
