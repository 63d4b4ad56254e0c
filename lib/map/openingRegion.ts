import type { Coordinates } from "@/lib/device/location";
import type { Region } from "@/lib/device/mapView";

import type { Pin } from "./clusters";
import { buildRegionWithRadius, getCoordinates, measureDistance } from "./geometry";
import type { NearbyLocation } from "./nearbyLocations";

const MAX_FITTED_LOCATION_COUNT = 7;
/** The opening region excludes locations farther than this from the nearest location. */
const MAX_NEIGHBOR_DISTANCE_METERS = 1500;
const MIN_RADIUS_METERS = 500;
const MARGIN_RATIO = 1.15;

/**
 * Returns the map's initial region, which shows the nearest of `locations` (sorted by distance).
 * The region is centred on `origin`. If `origin` is the device's position and the nearest location
 * would not get its own pin, the region is centred on that location instead.
 */
export function buildOpeningRegion(
  origin: { coordinates: Coordinates; cityName?: string },
  locations: NearbyLocation[],
  listPins: (region: Region) => Pin[],
): Region {
  const [nearest] = locations;
  if (!nearest) return fitPoints(origin.coordinates, []);
  const nearestPoint = getCoordinates(nearest);
  const points = locations
    .slice(0, MAX_FITTED_LOCATION_COUNT)
    .map(getCoordinates)
    .filter((point) => measureDistance(nearestPoint, point) <= MAX_NEIGHBOR_DISTANCE_METERS);

  const originRegion = fitPoints(origin.coordinates, points);
  const showsNearestPin = listPins(originRegion).some((pin) => pin.key === nearest.id);
  return origin.cityName || showsNearestPin ? originRegion : fitPoints(nearestPoint, points);
}

function fitPoints(center: Coordinates, points: Coordinates[]): Region {
  const radii = points.map((point) => measureDistance(center, point) * MARGIN_RATIO);
  return buildRegionWithRadius(center, Math.max(MIN_RADIUS_METERS, ...radii));
}
