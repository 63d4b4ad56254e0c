import Supercluster from "supercluster";

import type { Coordinates } from "@/lib/device/location";
import type { Region } from "@/lib/device/mapView";

import { buildRegion } from "./geometry";
import type { NearbyLocation } from "./nearbyLocations";

/** At zoom level 0 the world is this many points wide. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS_POINTS = 48;
const MAX_CLUSTER_ZOOM = 18;
/**
 * Pins are listed this ratio beyond each side of the region, so a short drag finds them mounted.
 */
const OVERSCAN_RATIO = 0.15;

export type Pin = Coordinates & { key: string } & (
    { location: NearbyLocation } | { locationCount: number; getExpandedRegion: () => Region }
  );

/** Indexes `locations` once, and returns the function that lists a region's pins. */
export function createPinIndex(locations: NearbyLocation[], mapWidth: number) {
  const index = new Supercluster<{ location: NearbyLocation }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    locations.map((location) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [location.lng, location.lat] },
      properties: { location },
    })),
  );
  const longitudeDeltaAtZoomZero = (360 * mapWidth) / TILE_SIZE;

  return function listPins(region: Region): Pin[] {
    const zoom = Math.round(Math.log2(longitudeDeltaAtZoomZero / region.longitudeDelta));
    return index.getClusters(getBounds(region), zoom).map(({ geometry, properties }) => {
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const center = { latitude, longitude };
      if ("location" in properties) {
        return { ...center, key: properties.location.id, location: properties.location };
      }
      const { cluster_id: clusterId, point_count: locationCount } = properties;
      return {
        ...center,
        key: `cluster/${clusterId}/${locationCount}`,
        locationCount,
        getExpandedRegion: () =>
          buildRegion(
            center,
            longitudeDeltaAtZoomZero / 2 ** index.getClusterExpansionZoom(clusterId),
          ),
      };
    });
  };
}

function getBounds(region: Region): [west: number, south: number, east: number, north: number] {
  const { latitude, longitude } = region;
  const halfWidth = region.longitudeDelta * (0.5 + OVERSCAN_RATIO);
  const halfHeight = region.latitudeDelta * (0.5 + OVERSCAN_RATIO);
  return [
    longitude - halfWidth,
    latitude - halfHeight,
    longitude + halfWidth,
    latitude + halfHeight,
  ];
}
