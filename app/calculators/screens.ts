import type { ScreenDefinition } from "@/app/navigation/definitions";

export type CalculatorTab = "converter" | "financing" | "profitShare";

export type CalculatorsRoutes = {
  Calculators: { tab: CalculatorTab } | undefined;
};

export const calculatorsScreens: ScreenDefinition[] = [
  {
    name: "Calculators",
    access: "public",
    title: "calculators.title",
    getComponent: () => require("./CalculatorsScreen").CalculatorsScreen,
  },
];
