import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test("each platform gets only the protection that it has", async () => {
  await screenPrivacy.hideFromAppSwitcher();

  expect({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls.length,
    android: ScreenCapture.preventScreenCaptureAsync.mock.calls.length,
  }).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});
