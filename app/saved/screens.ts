import type { ScreenDefinition } from "@/app/navigation/definitions";

export type SavedRoutes = {
  SavedTransactions: undefined;
};

export const savedScreens: ScreenDefinition[] = [];
