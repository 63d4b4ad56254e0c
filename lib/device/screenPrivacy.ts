import { randomUUID } from "expo-crypto";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export interface ScreenPrivacyAdapter {
  /** From now on the system's app switcher shows none of the app's content. */
  hideFromAppSwitcher(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyAdapter = {
  // Android's only means is FLAG_SECURE, which also blocks screenshots. The library ignores a key
  // that it has seen, and a recreated activity has a new window without the flag.
  hideFromAppSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(randomUUID()),
};
