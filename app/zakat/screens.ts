import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ZakatRoutes = {
  Zakat: undefined;
};

export const zakatScreens: ScreenDefinition[] = [];
