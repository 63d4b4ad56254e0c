import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ProfileRoutes = {
  Profile: undefined;
  SignInHistory: undefined;
  Notifications: undefined;
};

export const profileScreens: ScreenDefinition[] = [
  {
    name: "Profile",
    access: "signedIn",
    title: "profile.title",
    getComponent: () => require("./ProfileScreen").ProfileScreen,
  },
  {
    name: "SignInHistory",
    access: "signedIn",
    title: "profile.signIns.title",
    hasLargeTitle: true,
    getComponent: () => require("./SignInHistoryScreen").SignInHistoryScreen,
  },
  {
    name: "Notifications",
    access: "signedIn",
    title: "profile.notifications.title",
    hasLargeTitle: true,
    getComponent: () => require("./NotificationsScreen").NotificationsScreen,
  },
];
