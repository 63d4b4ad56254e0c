import nativeModule from "expo-screen-capture/build/ExpoScreenCapture";
import { Platform } from "react-native";

import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  enableAppSwitcherProtection: jest.fn(),
  preventScreenCapture: jest.fn(),
}));

const countNativeCalls = () => ({
  ios: nativeModule.enableAppSwitcherProtection.mock.calls.length,
  android: nativeModule.preventScreenCapture.mock.calls.length,
});

beforeEach(() => jest.clearAllMocks());

test("each platform calls only its own protection method", async () => {
  await screenPrivacy.hideFromAppSwitcher();

  expect(countNativeCalls()).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});

test("a second call reaches the native module, for a recreated activity", async () => {
  await screenPrivacy.hideFromAppSwitcher();

  await screenPrivacy.hideFromAppSwitcher();

  expect(countNativeCalls()[Platform.OS]).toBe(2);
});
