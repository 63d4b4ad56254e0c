import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ProfileRoutes = {
  Profile: undefined;
  Notifications: undefined;
};

export const profileScreens: ScreenDefinition[] = [];
