import { buildLocation } from "@/dev/api/map";

import { createPinIndex } from "./clusters";
import { buildRegion, measureDistance } from "./geometry";

const CENTER = { latitude: 39, longitude: 35 };
// A grid of 40 by 25, a tenth of a degree apart.
const LOCATIONS = Array.from({ length: 1000 }, (_, index) =>
  buildLocation({
    id: String(index),
    lat: 37.8 + Math.floor(index / 40) / 10,
    lng: 33 + (index % 40) / 10,
  }),
);
const listPins = createPinIndex(LOCATIONS, 390);

test("1,000 locations in view become a few pins that count them all", () => {
  const pins = listPins(buildRegion(CENTER, 8));

  expect(pins.length).toBeLessThan(40);
  expect(pins.reduce((sum, pin) => sum + (pin.locationCount ?? 1), 0)).toBe(1000);
});

test("locations outside the region get no pin", () => {
  const pins = listPins(buildRegion(CENTER, 0.05));

  expect(pins.map((pin) => pin.location.id)).toEqual(["500"]);
});

test("expanding a cluster splits it", () => {
  const [cluster] = listPins(buildRegion(CENTER, 90));

  expect(listPins(cluster.getExpandedRegion()).length).toBeGreaterThan(1);
});

test("a degree of latitude measures 111 km", () => {
  const meters = measureDistance(CENTER, { ...CENTER, latitude: 40 });

  expect(Math.round(meters / 1000)).toBe(111);
});
