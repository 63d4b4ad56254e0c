import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { MapMarker } from "@/lib/device/mapView";
import { createPinIndex, type Pin } from "@/lib/map/clusters";
import type { NearbyLocation } from "@/lib/map/nearbyLocations";
import { buildOpeningRegion } from "@/lib/map/openingRegion";
import type { Origin } from "@/lib/map/useOrigin";
import { useDevice } from "@/lib/services";

import { ClusterPin, LocationPin } from "./Pins";

interface ClusteredMapProps {
  origin: Origin;
  /** Sorted by distance from `origin`. */
  locations: NearbyLocation[];
  onSelect: (location: NearbyLocation) => void;
}

export function ClusteredMap({ origin, locations, onSelect }: ClusteredMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice().mapView;
  const { width } = useWindowDimensions();
  const listPins = useMemo(() => createPinIndex(locations, width), [locations, width]);

  const buildOpeningFocus = () => ({
    originCoordinates: origin.coordinates,
    region: buildOpeningRegion(origin, locations, listPins),
  });
  const [focus, setFocus] = useState(buildOpeningFocus);
  const [visibleRegion, setVisibleRegion] = useState(focus.region);
  // Only a new origin moves the map. A filter change keeps the region that the user dragged to.
  if (focus.originCoordinates !== origin.coordinates) setFocus(buildOpeningFocus());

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
      onPress: () => setFocus({ ...focus, region: pin.getExpandedRegion() }),
    };
  }

  return (
    <MapView
      focusRegion={focus.region}
      onRegionChange={setVisibleRegion}
      markers={listPins(visibleRegion).map(buildMarker)}
      showsUserLocation={origin.hasPosition}
    />
  );
}
