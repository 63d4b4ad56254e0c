import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location");

const COORDINATES = { latitude: 39.92, longitude: 32.85 };

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test("a denied permission reads no position", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestPosition()).toEqual({ status: "denied" });
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
});

test("a recent position is used without requesting the current one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await location.requestPosition()).toEqual({ status: "found", coordinates: COORDINATES });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("without a recent position the current one is requested", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await location.requestPosition()).toEqual({ status: "found", coordinates: COORDINATES });
});

test("disabled location services are not a denial", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await location.requestPosition()).toEqual({ status: "unavailable" });
});

test("a permission for the approximate location is not requested again", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: { accuracy: "coarse" },
  });

  await location.requestPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
