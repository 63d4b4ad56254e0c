import { Camera, CameraView } from "expo-camera";
import type { ComponentType } from "react";
import { StyleSheet } from "react-native";

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Fires for every frame that shows a code, many times a second. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface QrScannerAdapter {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog, unless the answer is already final. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's picture. */
  ScannerView: ComponentType<ScannerViewProps>;
}

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <CameraView
      testID="camera"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      // On Android `data` is ML Kit's display text, which may omit part of the payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrScanner: QrScannerAdapter = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  async requestPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    return granted || (canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted);
  },
  ScannerView,
};
