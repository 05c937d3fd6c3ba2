import type { ReactElement } from 'react';
import NativeMapView, { Marker, type LatLng } from 'react-native-maps';

import type { Coordinates, MapViewProps } from '../types';

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function MapView({
  center,
  spanDegrees,
  markers,
  markerColor,
  userPosition,
  onMarkerPress,
  onMapPress,
  style,
}: MapViewProps): ReactElement {
  return (
    <NativeMapView
      // initialRegion is read once, so a new center needs a new map.
      key={`${center.lat},${center.lon}`}
      style={style}
      initialRegion={{
        ...convertToLatLng(center),
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      showsUserLocation={userPosition !== undefined}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker.coordinates)}
          title={marker.title}
          pinColor={markerColor}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </NativeMapView>
  );
}
