import type { ScreenDefinition } from "@/app/navigation/definitions";

export type SavedRoutes = {
  SavedTransactions: undefined;
};

export const savedScreens: ScreenDefinition[] = [
  {
    name: "SavedTransactions",
    access: "signedIn",
    title: "saved.title",
    hasLargeTitle: true,
    getComponent: () => require("./SavedTransactionsScreen").SavedTransactionsScreen,
  },
];
