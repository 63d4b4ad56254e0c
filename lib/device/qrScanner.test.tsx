import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { qrScanner } from "./qrScanner";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));

test.each([
  ["iOS", { data: "payload" }],
  ["Android", { data: "display text", raw: "payload" }],
])("a scan result of %s gives the whole payload", (_, scanResult) => {
  const onScan = jest.fn();
  render(<qrScanner.ScannerView onScan={onScan} />);

  CameraView.mock.lastCall[0].onBarcodeScanned(scanResult);

  expect(onScan).toHaveBeenCalledWith("payload");
});
