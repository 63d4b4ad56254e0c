import { Camera } from "expo-camera";

export interface CameraPermission {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog, unless the answer is already final. */
  requestPermission(): Promise<boolean>;
}

/** Shared by the two adapters that show the camera's picture. */
export const cameraPermission: CameraPermission = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return granted || (canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted);
  },
};
