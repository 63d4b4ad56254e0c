import type { QrScannerAdapter } from "@/lib/device/qrScanner";

export const qrScanner: QrScannerAdapter = {};
