import type { Coordinates } from "@/lib/device/location";
import type { Region } from "@/lib/device/mapView";

import type { Pin } from "./clusters";
import { buildRegionWithRadius, getCoordinates, measureDistance } from "./geometry";
import type { NearbyLocation } from "./nearbyLocations";

const MAX_FITTED_LOCATION_COUNT = 7;
/** A location farther than this from the nearest one is not fitted: it would zoom the map out. */
const MAX_NEIGHBOR_DISTANCE_METERS = 1500;
const MIN_RADIUS_METERS = 500;
const MARGIN_RATIO = 1.15;

/**
 * Returns the region that shows the nearest of `locations`, which are sorted by distance.
 * A city is always its centre. The device is its centre unless that would cluster the nearest pin.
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
