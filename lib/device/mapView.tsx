import * as Linking from "expo-linking";
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/styles/theme";
import { size } from "@/styles/tokens";

import type { Coordinates } from "./location";

const ANIMATION_MILLISECONDS = 350;
/** Centres a marker on Google Maps. Apple Maps centres a custom marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface Region extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker extends Coordinates {
  key: string;
  label: string;
  /** Drawn centred on the coordinates. */
  content: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  /** The map animates to this region whenever the object's identity changes. */
  focusRegion: Region;
  onRegionChange: (visibleRegion: Region) => void;
  markers: MapMarker[];
  showsUserLocation: boolean;
}

export interface MapViewAdapter {
  MapView: ComponentType<MapViewProps>;
  /** Opens the phone's map app. Rejects if there is none. */
  openDirections(destination: Coordinates, name: string): Promise<unknown>;
}

function MapView({ focusRegion, onRegionChange, markers, showsUserLocation }: MapViewProps) {
  const { scheme } = useTheme();
  const map = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(focusRegion);
  const duration = useReducedMotion() ? 0 : ANIMATION_MILLISECONDS;

  useEffect(() => {
    // On Android `animateToRegion` throws before the first layout; `initialRegion` is safe.
    if (isReady && focusRegion !== initialRegion)
      map.current?.animateToRegion(focusRegion, duration);
  }, [focusRegion, initialRegion, isReady, duration]);

  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when the map is created.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={focusRegion}
      userInterfaceStyle={scheme}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(region)}
    >
      {markers.map(({ key, label, latitude, longitude, content, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude, longitude }}
          anchor={CENTER_ANCHOR}
          onPress={onPress}
        >
          {/* Apple Maps shows only a marker's children, so a label on the marker is never read. */}
          <View
            accessible
            role="button"
            aria-label={label}
            collapsable={false}
            style={styles.marker}
          >
            {content}
          </View>
        </Marker>
      ))}
    </NativeMapView>
  );
}

function buildDirectionsUrl({ latitude, longitude }: Coordinates, name: string): string {
  const point = `${latitude},${longitude}`;
  if (Platform.OS === "ios") return `https://maps.apple.com/?daddr=${point}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ""))})`;
}

export const mapView: MapViewAdapter = {
  MapView,
  openDirections: (destination, name) => Linking.openURL(buildDirectionsUrl(destination, name)),
};

const styles = StyleSheet.create({
  marker: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
