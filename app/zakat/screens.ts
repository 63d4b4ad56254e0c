import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ZakatRoutes = {
  Zakat: undefined;
};

export const zakatScreens: ScreenDefinition[] = [
  {
    name: "Zakat",
    access: "signedIn",
    title: "common.menu.zakat",
    getComponent: () => require("./ZakatScreen").ZakatScreen,
  },
];
