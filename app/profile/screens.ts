import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ProfileRoutes = {
  Profile: undefined;
  ActivePhone: undefined;
  PhoneChange: undefined;
  ContactDetails: undefined;
  CloseAccess: undefined;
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
    name: "ActivePhone",
    access: "signedIn",
    title: "profile.device.title",
    getComponent: () => require("./ActivePhoneScreen").ActivePhoneScreen,
  },
  {
    name: "PhoneChange",
    access: "signedIn",
    title: "profile.phoneChange.title",
    getComponent: () => require("./PhoneChangeScreen").PhoneChangeScreen,
  },
  {
    name: "ContactDetails",
    access: "signedIn",
    title: "profile.contact.title",
    getComponent: () => require("./ContactDetailsScreen").ContactDetailsScreen,
  },
  {
    name: "CloseAccess",
    access: "signedIn",
    title: "profile.closeAccess.title",
    getComponent: () => require("./CloseAccessScreen").CloseAccessScreen,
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
