import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type MapViewProps, useServices } from '../../../services';
import { colors, radius, sizes } from '../../../theme';

interface MapFrameProps extends Omit<MapViewProps, 'markerColor' | 'style'> {
  label: string;
  height?: number;
}

export function MapFrame({ label, height = sizes.map, ...props }: MapFrameProps): ReactNode {
  const { MapView } = useServices();
  return (
    <View role="group" aria-label={label} style={[styles.frame, { height }]}>
      <MapView {...props} markerColor={colors.primary} style={styles.map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.listCard, backgroundColor: colors.skeleton },
  map: { flex: 1 },
});
