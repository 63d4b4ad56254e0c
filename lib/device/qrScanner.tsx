import { CameraView } from "expo-camera";
import type { ComponentType } from "react";
import { StyleSheet } from "react-native";

import { type CameraPermission, cameraPermission } from "./cameraPermission";

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Fires again and again while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface QrScannerAdapter extends CameraPermission {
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

export const qrScanner: QrScannerAdapter = { ...cameraPermission, ScannerView };
