import type { ScreenDefinition } from "@/app/navigation/definitions";

export type CalculatorsRoutes = {
  Calculators: undefined;
};

export const calculatorsScreens: ScreenDefinition[] = [];
