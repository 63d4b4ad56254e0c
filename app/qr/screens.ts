import type { ScreenDefinition } from "@/app/navigation/definitions";

export type QrRoutes = {
  /** With `isFromTransferForm`, a transfer code returns to that form instead of opening one. */
  QrScan: { isFromTransferForm: boolean } | undefined;
  QrMerchant: { sessionId: string };
  QrAtm: { sessionId: string };
  QrResult: { sessionId: string };
  ReceiveQr: { accountId?: string } | undefined;
};

export const qrScreens: ScreenDefinition[] = [
  {
    name: "QrScan",
    access: "signedIn",
    title: "qr.scan.title",
    getComponent: () => require("./QrScanScreen").QrScanScreen,
  },
  {
    name: "QrMerchant",
    access: "signedIn",
    title: "qr.merchant.title",
    getComponent: () => require("./QrMerchantScreen").QrMerchantScreen,
  },
  {
    name: "QrAtm",
    access: "signedIn",
    title: "qr.atm.title",
    getComponent: () => require("./QrAtmScreen").QrAtmScreen,
  },
  {
    name: "QrResult",
    access: "signedIn",
    title: "qr.result.title",
    getComponent: () => require("./QrResultScreen").QrResultScreen,
  },
  {
    name: "ReceiveQr",
    access: "signedIn",
    title: "qr.receive.title",
    getComponent: () => require("./ReceiveQrScreen").ReceiveQrScreen,
  },
];
