import type { ScreenDefinition } from "@/app/navigation/definitions";

export type MapRoutes = {
  Map: undefined;
};

export const mapScreens: ScreenDefinition[] = [];
