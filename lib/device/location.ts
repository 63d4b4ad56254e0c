import * as Location from "expo-location";

const MAX_POSITION_AGE_MILLISECONDS = 120_000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  { status: "found"; coordinates: Coordinates } | { status: "denied" | "unavailable" };

export interface LocationAdapter {
  /** Asks for the permission if it is undecided. It never rejects. */
  requestPosition(): Promise<PositionResult>;
}

async function requestPermission(): Promise<boolean> {
  // On Android every request asks a user who chose "approximate" for the precise location again.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const location: LocationAdapter = {
  async requestPosition() {
    try {
      if (!(await requestPermission())) return { status: "denied" };
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MILLISECONDS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
      const { latitude, longitude } = coords;
      return { status: "found", coordinates: { latitude, longitude } };
    } catch {
      // Location services are off, or there is no fix.
      return { status: "unavailable" };
    }
  },
};
