import * as Linking from "expo-linking";

export interface SystemSettingsAdapter {
  /** Opens the app's page in the system settings, which lists its permissions. */
  openAppSettings(): Promise<void>;
}

export const systemSettings: SystemSettingsAdapter = {
  openAppSettings: () => Linking.openSettings(),
};
