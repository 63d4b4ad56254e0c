import { buildLocation } from "@/dev/api/map";

import { createPinIndex } from "./clusters";
import { getCoordinates, measureDistance } from "./geometry";
import { buildOpeningRegion } from "./openingRegion";

const TOWN_CENTER = { latitude: 39, longitude: 35 };
const COUNTRYSIDE = { latitude: 39.2, longitude: 35 };

/** Builds a row of locations that starts at `start` and runs east, one every 260 metres. */
function buildLocationRow(start, locationCount) {
  return Array.from({ length: locationCount }, (_, index) =>
    buildLocation({
      id: `${start.latitude}/${index}`,
      lat: start.latitude,
      lng: start.longitude + index * 0.003,
    }),
  );
}

function openMap(origin, locations) {
  const getDistance = (location) => measureDistance(origin.coordinates, getCoordinates(location));
  const sortedLocations = [...locations].sort((a, b) => getDistance(a) - getDistance(b));
  const listPins = createPinIndex(sortedLocations, 390);
  const region = buildOpeningRegion(origin, sortedLocations, listPins);
  return { region, pinKeys: listPins(region).map((pin) => pin.key) };
}

test("a device near a location is the centre of the region", () => {
  const coordinates = { ...TOWN_CENTER, latitude: 39.004 };

  const { region } = openMap({ coordinates }, buildLocationRow(TOWN_CENTER, 3));

  expect(region).toMatchObject(coordinates);
});

test("a device 22 km from a town opens on the town's pins, not on their cluster", () => {
  const { pinKeys } = openMap({ coordinates: COUNTRYSIDE }, buildLocationRow(TOWN_CENTER, 3));

  expect(pinKeys.sort()).toEqual(["39/0", "39/1", "39/2"]);
});

test("a small city opens on its own pins, without the cluster of the next city", () => {
  const locations = [...buildLocationRow(TOWN_CENTER, 2), ...buildLocationRow(COUNTRYSIDE, 66)];

  const { pinKeys } = openMap({ coordinates: TOWN_CENTER, cityName: "Kayseri" }, locations);

  expect(pinKeys.sort()).toEqual(["39/0", "39/1"]);
});

test("a city without a location is still the centre of the region", () => {
  const origin = { coordinates: COUNTRYSIDE, cityName: "Yozgat" };

  const { region } = openMap(origin, buildLocationRow(TOWN_CENTER, 3));

  expect(region).toMatchObject(COUNTRYSIDE);
});
