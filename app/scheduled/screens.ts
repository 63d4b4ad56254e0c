import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ScheduledRoutes = {
  ScheduledTransfers: undefined;
  ScheduledTransferDetail: { scheduledTransferId: string };
};

export const scheduledScreens: ScreenDefinition[] = [];
