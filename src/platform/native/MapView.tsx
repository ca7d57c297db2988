import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import type { MapViewProps, NativeViews } from '../views';

/** About 2 km, the size of a locality. */
const SPAN_DEGREES = 0.02;

function MapView({ marker, style }: MapViewProps) {
  const coordinate = { latitude: marker.lat, longitude: marker.lng };
  return (
    <View pointerEvents="none" style={style}>
      <NativeMapView
        liteMode
        toolbarEnabled={false}
        region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} />
      </NativeMapView>
    </View>
  );
}

export function getMapView(hasGoogleMapsKey: boolean): NativeViews['MapView'] {
  // iOS uses Apple Maps, which needs no key. Android crashes when a map mounts without one.
  return Platform.OS === 'ios' || hasGoogleMapsKey ? MapView : null;
}
