import * as Location from "expo-location";

const MAX_POSITION_AGE_MILLISECONDS = 120_000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  { status: "found"; coordinates: Coordinates } | { status: "denied" | "unavailable" };

export interface LocationAdapter {
  /** Requests the permission if needed, then reads the position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

async function requestPermission(): Promise<boolean> {
  // Checks first: on Android each request prompts again if only approximate location is granted.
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
      // Location services are off, or no position could be determined.
      return { status: "unavailable" };
    }
  },
};
