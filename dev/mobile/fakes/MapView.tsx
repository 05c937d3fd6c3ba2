import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinates, MapViewProps } from '@yaylov/mobile/src/services';

const PIN_SIZE = 48;
const PIN_PATH = 'M24 44S14 32 14 24a10 10 0 0 1 20 0c0 8-10 20-10 20z';
const ROADS_PATH = 'M0 70 30 58 55 62 100 40M34 0 40 100M0 18 62 32 100 76M74 0 66 100';

/** Stands in for react-native-maps: markers on a schematic background, in a linear projection. */
export function MapView(props: MapViewProps): ReactElement {
  const { center, spanDegrees, markers, markerColor, userPosition } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pixelsPerDegree = size.height / spanDegrees;
  const projectPoint = ({ lat, lon }: Coordinates): { x: number; y: number } => ({
    x: size.width / 2 + (lon - center.lon) * pixelsPerDegree,
    y: size.height / 2 - (lat - center.lat) * pixelsPerDegree,
  });
  const userPoint = userPosition && projectPoint(userPosition);

  return (
    <View
      testID="map"
      style={[styles.map, props.style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => props.onMapPress !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        props.onMapPress?.({
          lat: center.lat - (nativeEvent.locationY - size.height / 2) / pixelsPerDegree,
          lon: center.lon + (nativeEvent.locationX - size.width / 2) / pixelsPerDegree,
        })
      }
    >
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path
          d={ROADS_PATH}
          stroke="white"
          strokeWidth={6}
          fill="none"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {userPoint && <View style={[styles.user, { left: userPoint.x - 9, top: userPoint.y - 9 }]} />}
      {markers.map((marker) => {
        const { x, y } = projectPoint(marker.coordinates);
        return (
          <Pressable
            key={marker.id}
            testID="map-marker"
            style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
            onPress={() => props.onMarkerPress?.(marker.id)}
          >
            <Svg width={PIN_SIZE} height={PIN_SIZE}>
              <Path d={PIN_PATH} fill={markerColor} />
              <Circle cx={24} cy={24} r={4} fill="white" />
            </Svg>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: '#E5EDE2' },
  pin: { position: 'absolute' },
  user: {
    position: 'absolute',
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: '#1D4ED8',
  },
});
