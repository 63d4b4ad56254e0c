import type { Coordinates } from "@/lib/device/location";
import type { Region } from "@/lib/device/mapView";

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getCoordinates({ lat, lng }: { lat: number; lng: number }): Coordinates {
  return { latitude: lat, longitude: lng };
}

/** Returns the great-circle distance in metres, by the haversine formula. */
export function measureDistance(from: Coordinates, to: Coordinates): number {
  const calculateHaversine = (degrees: number) => Math.sin(convertToRadians(degrees) / 2) ** 2;
  const cosines =
    Math.cos(convertToRadians(from.latitude)) * Math.cos(convertToRadians(to.latitude));
  const chord =
    calculateHaversine(to.latitude - from.latitude) +
    cosines * calculateHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(chord));
}

/** Builds a region that is square on screen. */
export function buildRegion({ latitude, longitude }: Coordinates, longitudeDelta: number): Region {
  const latitudeDelta = longitudeDelta * Math.cos(convertToRadians(latitude));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function buildRegionWithRadius(center: Coordinates, radiusMeters: number): Region {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(convertToRadians(center.latitude));
  return buildRegion(center, Math.min((2 * radiusMeters) / metersPerLongitude, 90));
}
