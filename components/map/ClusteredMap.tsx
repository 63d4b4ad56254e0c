import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { Coordinates } from "@/lib/device/location";
import type { MapMarker } from "@/lib/device/mapView";
import { createPinIndex, type Pin } from "@/lib/map/clusters";
import { buildRegionWithRadius } from "@/lib/map/geometry";
import type { NearbyLocation } from "@/lib/map/nearbyLocations";
import { useDevice } from "@/lib/services";

import { ClusterPin, LocationPin } from "./Pins";

/** The first view is wide enough for this many locations, in a city or far from one. */
const FITTED_LOCATION_COUNT = 7;
const MIN_RADIUS_METERS = 500;
const MARGIN_RATIO = 1.15;

interface ClusteredMapProps {
  origin: Coordinates;
  /** Nearest to `origin` first. */
  locations: NearbyLocation[];
  showsUserLocation: boolean;
  onSelect: (location: NearbyLocation) => void;
}

function fitNearestLocations(origin: Coordinates, locations: NearbyLocation[]) {
  const distance = locations.slice(0, FITTED_LOCATION_COUNT).at(-1)?.distanceMeters ?? 0;
  return buildRegionWithRadius(origin, Math.max(distance * MARGIN_RATIO, MIN_RADIUS_METERS));
}

export function ClusteredMap({
  origin,
  locations,
  showsUserLocation,
  onSelect,
}: ClusteredMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice().mapView;
  const { width } = useWindowDimensions();
  const [focus, setFocus] = useState(() => ({
    origin,
    region: fitNearestLocations(origin, locations),
  }));
  const [visibleRegion, setVisibleRegion] = useState(focus.region);
  // Only a new origin moves the map; a filter leaves it where the user dragged it.
  if (focus.origin !== origin) setFocus({ origin, region: fitNearestLocations(origin, locations) });

  const listPins = useMemo(() => createPinIndex(locations, width), [locations, width]);

  function buildMarker(pin: Pin): MapMarker {
    const { key, latitude, longitude } = pin;
    const position = { key, latitude, longitude };
    if ("location" in pin) {
      return {
        ...position,
        label: pin.location.name,
        content: <LocationPin kind={pin.location.kind} />,
        onPress: () => onSelect(pin.location),
      };
    }
    return {
      ...position,
      label: t("map.cluster", { locationCount: pin.locationCount }),
      content: <ClusterPin locationCount={pin.locationCount} />,
      onPress: () => setFocus({ origin, region: pin.getExpandedRegion() }),
    };
  }

  return (
    <MapView
      focusRegion={focus.region}
      onRegionChange={setVisibleRegion}
      markers={listPins(visibleRegion).map(buildMarker)}
      showsUserLocation={showsUserLocation}
    />
  );
}
