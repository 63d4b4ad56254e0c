import { act, render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";

import { idCamera } from "./idCamera";
import { qrScanner } from "./qrScanner";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));

function getCameraProps() {
  return CameraView.mock.lastCall[0];
}

test.each([
  ["ID camera", idCamera.Viewfinder],
  ["QR scanner", qrScanner.ScannerView],
])("the %s zooms in once it is ready, on iOS only", (_, CameraComponent) => {
  render(<CameraComponent />);

  act(() => getCameraProps().onCameraReady());

  expect(getCameraProps().zoom > 0).toBe(Platform.OS === "ios");
});

test("the ID camera reports that it is ready", () => {
  const onReady = jest.fn();
  render(<idCamera.Viewfinder onReady={onReady} />);

  act(() => getCameraProps().onCameraReady());

  expect(onReady).toHaveBeenCalled();
});
