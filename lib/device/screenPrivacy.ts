import { randomUUID } from "expo-crypto";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export interface ScreenPrivacyAdapter {
  /** Hides the app's content in the system's app switcher until the app exits. */
  hideFromAppSwitcher(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyAdapter = {
  // Android has only FLAG_SECURE, which also blocks screenshots. The key is random because the
  // library ignores a repeated key, and a recreated activity needs the flag to be set again.
  hideFromAppSwitcher: () =>
    Platform.OS === "ios"
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.preventScreenCaptureAsync(randomUUID()),
};
