import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { File } from "expo-file-system";
import { Appearance, AppRegistry, Platform } from "react-native";

import { OTP_CODE, PASSWORD } from "@/dev/api/state";
import { nativeNetwork } from "@/dev/testing/phoneNetwork";

// `require` loads these modules after `phoneNetwork` has installed the network globals.
const { createInMemoryApi, IN_MEMORY_API_URL } = require("@/dev/api");
const { phoneDevice } = require("@/lib/device");
const { usePreferences } = require("@/lib/preferences");
const { useSessionStore } = require("@/lib/session/store");

const mockKeychain = new Map();

// Mocks the native modules that jest-expo omits, or whose mock returns undefined.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  require("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  getValueWithKeyAsync: async (key) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  requestPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-notifications/build/PushTokenManager", () => ({
  getDevicePushTokenAsync: async () => "device-token",
  addListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => ({
  getLastNotificationResponse: () => null,
  addListener() {},
  removeListeners() {},
}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));

let api;
let Root;
let reportError;
let startReporting;

beforeAll(() => {
  Constants.expoConfig.extra.apiUrl = IN_MEMORY_API_URL;
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  startReporting = jest.spyOn(phoneDevice.crashReports, "startReporting");
  require("../index");
  Root = registerComponent.mock.lastCall[1]();
});

beforeEach(() => {
  mockKeychain.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferences.setState({ language: "tr", theme: "system" });
  api = createInMemoryApi();
  nativeNetwork.send.mockImplementation(({ url, ...init }) => api.fetch(url, init));
  reportError = jest.spyOn(phoneDevice.crashReports, "reportError").mockClear();
});

async function pressButton(name, role = "button") {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function signIn() {
  await pressButton("Bireysel giriş");
  await typeText("Müşteri veya T.C. kimlik numarası", api.state.user.customerNo);
  await typeText("Şifre", PASSWORD);
  await pressButton("Giriş yap");
  await typeText("Onay kodu", OTP_CODE);
  await screen.findByText("Cari hesap");
}

test("a customer signs in and completes a transfer, and no adapter fails", async () => {
  render(<Root />);
  await signIn();

  await pressButton(/^Transfer/, Platform.select({ ios: "button", android: "tab" }));
  await pressButton("Para gönder");
  await typeText("Alıcı IBAN", "TR060006200000471006298814");
  await typeText("Alıcı adı", "Mehmet Işık");
  await typeText("Tutar", "200");
  await pressButton("Devam");
  await pressButton("Onayla ve kod gönder");
  await typeText("Onay kodu", OTP_CODE);

  expect(await screen.findByText("Transfer gönderildi")).toBeOnTheScreen();
  expect(api.listRequests("POST /transfers")).toHaveLength(1);
  expect(reportError).not.toHaveBeenCalled();
});

test("the end of a session deletes the files that were shared", async () => {
  render(<Root />);
  await signIn();
  const uri = await phoneDevice.files.writeTemporaryFile("statement.csv", "a;b");

  await act(async () => useSessionStore.getState().endSession("idle"));

  await waitFor(() => expect(new File(uri).exists).toBe(false));
});

test("NetInfo is configured once, before the crash reporter subscribes to it", async () => {
  render(<Root />);
  await screen.findByText("Bireysel giriş");

  const { invocationCallOrder } = NetInfo.configure.mock;
  expect(invocationCallOrder).toHaveLength(1);
  expect(invocationCallOrder[0]).toBeLessThan(startReporting.mock.invocationCallOrder[0]);
});

test("the chosen theme reaches the native views", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  render(<Root />);

  await act(async () => usePreferences.setState({ theme: "dark" }));

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("a number pad has a button that dismisses it, in the app's language", async () => {
  render(<Root />);

  await pressButton("Bireysel giriş");

  expect(await screen.findByLabelText("Şifre")).toHaveProp(
    "inputAccessoryViewButtonLabel",
    "Tamam",
  );
});
