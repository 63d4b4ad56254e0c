import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Platform, View } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";

import { ThemeContext, themes } from "@/styles/theme";

import { mapView } from "./mapView";

jest.mock("expo-linking");
jest.mock("react-native-maps", () => {
  const { Component } = require("react");
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Marker: ({ children }) => children };
});

const POINT = { latitude: 40.9876, longitude: 29.0297 };
const REGION = { ...POINT, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const MARKER = { ...POINT, key: "atm", label: "Moda ATM", content: <View />, onPress: jest.fn() };

afterEach(() => jest.restoreAllMocks());

function buildMap(props) {
  return (
    <mapView.MapView focusRegion={REGION} markers={[]} onRegionChange={jest.fn()} {...props} />
  );
}

test("directions use the platform's own URL form", async () => {
  await mapView.openDirections(POINT, "Moda (A&B) ATM");

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=40.9876,29.0297",
      android: "geo:40.9876,29.0297?q=40.9876,29.0297(Moda%20A%26B%20ATM)",
    }),
  );
});

test("a focus that changed before the map was ready is applied once it is", () => {
  const animateToRegion = jest.spyOn(NativeMapView.prototype, "animateToRegion");
  const focusRegion = { ...REGION, latitude: 39 };
  render(buildMap());
  screen.rerender(buildMap({ focusRegion }));

  fireEvent(screen.UNSAFE_getByType(NativeMapView), "mapReady");

  expect(animateToRegion.mock.calls.map(([region]) => region)).toEqual([focusRegion]);
});

test("the initial region is not animated to", () => {
  const animateToRegion = jest.spyOn(NativeMapView.prototype, "animateToRegion");
  render(buildMap());

  fireEvent(screen.UNSAFE_getByType(NativeMapView), "mapReady");

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("a change of theme remounts the map", () => {
  render(<ThemeContext value={themes.light}>{buildMap()}</ThemeContext>);
  const lightMap = screen.UNSAFE_getByType(NativeMapView).instance;

  screen.rerender(<ThemeContext value={themes.dark}>{buildMap()}</ThemeContext>);

  expect(screen.UNSAFE_getByType(NativeMapView).instance === lightMap).toBe(false);
});

test("a marker is centred on its coordinates", () => {
  render(buildMap({ markers: [MARKER] }));

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: POINT,
    anchor: { x: 0.5, y: 0.5 },
  });
});

test("a marker's content has its accessibility label", () => {
  render(buildMap({ markers: [MARKER] }));

  expect(screen.getByRole("button", { name: "Moda ATM" })).toBeOnTheScreen();
});
