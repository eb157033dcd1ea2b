import type { JSX } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import BallfieldMap from '@/components/BallfieldMap';
import { colors } from '@/style/theme';
import type { Maps, PinMapProps } from '@/type/device';
import { getDirectionsUrl } from '@/utils/directions';

/** About one kilometer of latitude. */
const MAP_SPAN_DEGREES = 0.01;

function GooglePinMap({ point, label, style }: PinMapProps): JSX.Element {
  const coordinate = { latitude: point.lat, longitude: point.lng };
  return (
    <View accessible role="img" aria-label={label} style={[styles.map, style]}>
      <MapView
        provider={PROVIDER_GOOGLE}
        liteMode
        toolbarEnabled={false}
        region={{
          ...coordinate,
          latitudeDelta: MAP_SPAN_DEGREES,
          longitudeDelta: MAP_SPAN_DEGREES,
        }}
        style={StyleSheet.absoluteFill}>
        <Marker coordinate={coordinate} pinColor={colors.red} />
      </MapView>
    </View>
  );
}

async function openDirections(destination: string): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${encodeURIComponent(destination)}`
      : getDirectionsUrl(destination),
  );
}

export function createMaps(hasGoogleMapsKey: boolean): Maps {
  return {
    PinMap: hasGoogleMapsKey ? GooglePinMap : BallfieldMap,
    openDirections,
  };
}

const styles = StyleSheet.create({
  map: {
    backgroundColor: colors.tint,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
