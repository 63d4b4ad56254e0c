import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import { createInMemoryApi } from "@/dev/api";
import { buildDirectory } from "@/dev/api/map";
import { mapView } from "@/dev/device/mapView";
import { renderApp } from "@/dev/testing/renderApp";
import { location } from "@/lib/device/location";
import { useCityStore } from "@/lib/map/useOrigin";

jest.mock("expo-location");

const ANKARA = { latitude: 39.9208, longitude: 32.8541 };

beforeEach(() => {
  useCityStore.setState(useCityStore.getInitialState());
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
});

function renderMap(device) {
  return renderApp({ isSignedIn: false, screen: { name: "Map" }, device: { location, ...device } });
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function getMapCenter() {
  return screen.UNSAFE_getByType(mapView.MapView).props.focusRegion;
}

async function listRowNames() {
  await pressControl("tab", "Liste");
  const titles = await screen.findAllByText(/^(Fatih|Kızılay) (ATM|Şubesi)$/);
  return titles.map((title) => title.props.children);
}

test("Map without location", async () => {
  useCityStore.setState({ cityName: "Ankara" });

  await renderMap();

  expect(await screen.findByLabelText("Kızılay ATM")).toBeOnTheScreen();
  expect(getMapCenter()).toMatchObject(ANKARA);
  expect(await listRowNames()).toEqual(["Kızılay ATM", "Fatih ATM", "Fatih Şubesi"]);
});

test("with permission the map centres on the device", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: ANKARA });

  await renderMap();

  await screen.findByRole("button", { name: "Şehir: Yakınımda" });
  expect(getMapCenter()).toMatchObject(ANKARA);
});

test("the chosen city is persisted", async () => {
  await renderMap();

  await pressControl("button", "Şehir: İstanbul");
  await pressControl("radio", "Ankara");

  expect(await AsyncStorage.getItem("map-city")).toContain("Ankara");
});

test("a denied location permission links to the settings", async () => {
  const systemSettings = { openAppSettings: jest.fn() };
  await renderMap({ systemSettings });

  await pressControl("button", "Konumumu kullan");
  await pressControl("button", "Ayarları aç");

  expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

test("the deposit filter keeps only the ATMs that take deposits", async () => {
  await renderMap();

  await pressControl("checkbox", "Para yatırma ATM'si");

  expect(await listRowNames()).toEqual(["Fatih ATM"]);
});

test("a phone without a map app gets a message", async () => {
  await renderMap({ mapView: { ...mapView, openDirections: () => Promise.reject(new Error()) } });

  fireEvent.press(await screen.findByLabelText("Fatih ATM"));
  await pressControl("button", "Yol tarifi al");

  expect(await screen.findByText(/Harita uygulaması açılamadı/)).toBeOnTheScreen();
});

test("an empty directory offers a retry, not clearing the filters", async () => {
  const api = createInMemoryApi();
  api.setResponse("GET /locations", buildDirectory({ items: [] }));

  await renderApp({ api, isSignedIn: false, screen: { name: "Map" }, device: { location } });

  expect(await screen.findByRole("button", { name: "Tekrar dene" })).toBeOnTheScreen();
});
