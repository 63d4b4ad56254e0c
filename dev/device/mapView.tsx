import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type GestureResponderEvent, useWindowDimensions, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import type { Coordinates } from "@/lib/device/location";
import type { MapViewAdapter, MapViewProps } from "@/lib/device/mapView";
import { showToast } from "@/lib/toast";
import { createStyles, useTheme } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

const GRID_SIZE = 56;
const MIN_DRAG_DISTANCE = 6;

/** Draws the pins on a grid that can be dragged and zoomed. It loads no tiles. */
function MapView({ focusRegion, onRegionChange, markers }: MapViewProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: window.width, height: window.height });
  const [moved, setMoved] = useState({ from: focusRegion, to: focusRegion });
  const lastTouch = useRef({ pageX: 0, pageY: 0 });

  const camera = moved.from === focusRegion ? moved.to : focusRegion;
  const longitudePerPoint = camera.longitudeDelta / width;
  const latitudePerPoint = longitudePerPoint * Math.cos((camera.latitude * Math.PI) / 180);
  const moveCamera = (change: Partial<typeof camera>) =>
    setMoved({ from: focusRegion, to: { ...camera, ...change } });

  const reportRegion = useEffectEvent(() =>
    onRegionChange({ ...camera, latitudeDelta: latitudePerPoint * height }),
  );
  useEffect(() => reportRegion(), [camera, width, height]);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { pageX, pageY };
    return false;
  }

  function measureDrag({ nativeEvent }: GestureResponderEvent): [number, number] {
    const { pageX, pageY } = lastTouch.current;
    return [nativeEvent.pageX - pageX, nativeEvent.pageY - pageY];
  }

  function dragMap(event: GestureResponderEvent) {
    const [right, down] = measureDrag(event);
    recordTouch(event);
    moveCamera({
      latitude: camera.latitude + down * latitudePerPoint,
      longitude: camera.longitude - right * longitudePerPoint,
    });
  }

  const getPosition = ({ latitude, longitude }: Coordinates) => ({
    left: (width - size.touchTarget) / 2 + (longitude - camera.longitude) / longitudePerPoint,
    top: (height - size.touchTarget) / 2 - (latitude - camera.latitude) / latitudePerPoint,
  });
  const zoomBy = (factor: number) => moveCamera({ longitudeDelta: camera.longitudeDelta / factor });

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponderCapture={recordTouch}
      onMoveShouldSetResponder={(event) => Math.hypot(...measureDrag(event)) > MIN_DRAG_DISTANCE}
      onResponderMove={dragMap}
    >
      <Grid />
      {markers.map((marker) => (
        <Touchable
          key={marker.key}
          aria-label={marker.label}
          onPress={marker.onPress}
          style={[styles.marker, getPosition(marker)]}
        >
          {marker.content}
        </Touchable>
      ))}
      <View style={styles.zoomControls}>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(2)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(0.5)} />
      </View>
    </View>
  );
}

function Grid() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern id="grid" width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
          <Path d={`M${GRID_SIZE} 1H1V${GRID_SIZE}`} fill="none" stroke={colors.border} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#grid)" />
    </Svg>
  );
}

const useStyles = createStyles((colors) => ({
  map: { position: "absolute", inset: 0, overflow: "hidden", backgroundColor: colors.fill },
  marker: { position: "absolute", alignItems: "center", justifyContent: "center" },
  zoomControls: {
    position: "absolute",
    top: space.md,
    left: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

export const mapView: MapViewAdapter = {
  MapView,
  openDirections: async ({ latitude, longitude }, name) =>
    showToast(`Map app: ${name} (${latitude}, ${longitude})`, "info"),
};
