import type { ScreenDefinition } from "@/app/navigation/definitions";

export type GoldRoutes = {
  GoldOrders: undefined;
  GoldOrderDetail: { goldOrderId: string };
};

export const goldScreens: ScreenDefinition[] = [];
