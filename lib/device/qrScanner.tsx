import type { ComponentType } from "react";

import { BackCameraView } from "./BackCameraView";
import { type CameraPermission, cameraPermission } from "./cameraPermission";

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Is called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface QrScannerAdapter extends CameraPermission {
  /** Fills its parent with the back camera's preview. */
  ScannerView: ComponentType<ScannerViewProps>;
}

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
  return (
    <BackCameraView
      testID="camera"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      // On Android `data` is ML Kit's display text, which may omit part of the payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const qrScanner: QrScannerAdapter = { ...cameraPermission, ScannerView };
