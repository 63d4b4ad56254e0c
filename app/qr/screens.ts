import type { ScreenDefinition } from "@/app/navigation/definitions";

export type QrRoutes = {
  QrScan: undefined;
  ReceiveQr: { accountId?: string } | undefined;
};

export const qrScreens: ScreenDefinition[] = [];
