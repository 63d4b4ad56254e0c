export type QrScannerAdapter = object;

export const qrScanner: QrScannerAdapter = {};
