import type { ScreenDefinition } from "@/app/navigation/definitions";

export const menuScreens: ScreenDefinition[] = [
  { name: "MenuTab", access: "tab", getComponent: () => require("./MenuScreen").MenuScreen },
];
