import { Camera } from "expo-camera";

export interface CameraPermission {
  /** Reads the permission without showing a dialog. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog, unless the permission is granted or permanently denied. */
  requestPermission(): Promise<boolean>;
}

/** Shared by the two adapters that show a camera preview. */
export const cameraPermission: CameraPermission = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return granted || (canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted);
  },
};
