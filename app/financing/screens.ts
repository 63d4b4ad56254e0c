import type { ScreenDefinition } from "@/app/navigation/definitions";

export type FinancingRoutes = {
  FinancingList: undefined;
  FinancingDetail: { financingId: string };
};

export const financingScreens: ScreenDefinition[] = [];
