/** Tests QrScan with the real adapters. Only the system's permission responses are mocked. */
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { AppState, Linking } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { qrScanner } from "@/lib/device/qrScanner";
import { systemSettings } from "@/lib/device/systemSettings";
import { navigationRef } from "@/lib/navigation";

const GRANTED = { status: "granted", granted: true, canAskAgain: true, expires: "never" };
const UNDETERMINED = { ...GRANTED, status: "undetermined", granted: false };
const DENIED = { ...GRANTED, status: "denied", granted: false, canAskAgain: false };
const SCAN_ROUTE = "POST /qr/sessions";

function setPermission(current, answer = current) {
  jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(current);
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(answer);
}

function openScanner() {
  return renderApp({ device: { qrScanner, systemSettings }, screen: { name: "QrScan" } });
}

async function emitAppStateActive() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  await act(async () => listeners.forEach(([, listener]) => listener("active")));
}

/**
 * Emits `frameCount` scans of `data`. Their `cornerPoints` differ, because expo-camera throttles
 * identical events.
 */
async function detectCode(data, frameCount = 1) {
  const camera = await screen.findByTestId("camera");
  await act(async () => {
    for (let x = 0; x < frameCount; x += 1) {
      const cornerPoints = [{ x, y: frameCount }];
      camera.props.onBarcodeScanned({ nativeEvent: { type: "qr", data, cornerPoints } });
    }
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(GRANTED);
});

test("Camera denied", async () => {
  setPermission(UNDETERMINED, DENIED);
  await openScanner();

  expect(await screen.findByText(/kameraya erişmemiz gerekiyor/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Ayarları aç" }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a denied permission is not requested again when the app becomes active", async () => {
  setPermission(UNDETERMINED, { ...DENIED, canAskAgain: true });
  await openScanner();
  await screen.findByText("Kamera izni gerekli");

  await emitAppStateActive();

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("permission granted in the settings starts the camera on return", async () => {
  setPermission(DENIED);
  await openScanner();
  await screen.findByText("Kamera izni gerekli");

  setPermission(GRANTED);
  await emitAppStateActive();

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("the torch button sets enableTorch", async () => {
  await openScanner();
  const camera = await screen.findByTestId("camera");

  fireEvent.press(screen.getByRole("button", { name: "Feneri aç" }));

  expect(camera).toHaveProp("enableTorch", true);
});

test("a camera that cannot start offers a retry", async () => {
  await openScanner();
  const camera = await screen.findByTestId("camera");

  await act(async () => camera.props.onMountError({ nativeEvent: { message: "in use" } }));

  expect(screen.getByText("Kamera açılamadı")).toBeOnTheScreen();
});

test("five detections at once open one session", async () => {
  const { api } = await openScanner();

  await detectCode("000201", 5);

  await screen.findByText("Bereket Market");
  expect(api.listRequests(SCAN_ROUTE).map(({ body }) => body)).toEqual([{ payload: "000201" }]);
});

test("the same code scans again on return", async () => {
  const { api } = await openScanner();
  await detectCode("000201");
  await screen.findByText("Bereket Market");
  await act(async () => navigationRef.goBack());

  await detectCode("000201");

  await waitFor(() => expect(api.listRequests(SCAN_ROUTE)).toHaveLength(2));
});

test("a refused code that stays in view is not sent again", async () => {
  const { api } = await openScanner();
  api.injectFault(SCAN_ROUTE, { status: 422, problem: { errorCode: "qr_code_expired" } });
  await detectCode("000201");
  await screen.findByText(/karekodun süresi dolmuş/);

  await detectCode("000201", 3);

  expect(api.listRequests(SCAN_ROUTE)).toHaveLength(1);
});
