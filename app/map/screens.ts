import type { ScreenDefinition } from "@/app/navigation/definitions";

export type MapRoutes = {
  Map: undefined;
};

export const mapScreens: ScreenDefinition[] = [
  {
    name: "Map",
    access: "public",
    title: "common.menu.map",
    getComponent: () => require("./MapScreen").MapScreen,
  },
];
