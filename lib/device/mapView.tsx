import * as Linking from "expo-linking";
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/styles/theme";

import type { Coordinates } from "./location";

const ANIMATION_MILLISECONDS = 350;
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
  /** The map moves here whenever this is a new object. */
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
  const duration = useReducedMotion() ? 0 : ANIMATION_MILLISECONDS;

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(focusRegion, duration);
  }, [focusRegion, isReady, duration]);

  return (
    <NativeMapView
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
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={onPress}
        >
          {content}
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
