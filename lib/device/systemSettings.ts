import * as Linking from "expo-linking";

export interface SystemSettingsAdapter {
  /** Opens the app's own page in the phone's settings, where its permissions are. */
  openAppSettings(): Promise<void>;
}

export const systemSettings: SystemSettingsAdapter = {
  openAppSettings: () => Linking.openSettings(),
};
