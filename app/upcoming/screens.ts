import type { ScreenDefinition } from "@/app/navigation/definitions";

export type UpcomingRoutes = {
  /** `accountId` selects the account whose chart is shown first. */
  UpcomingPayments: { accountId: string } | undefined;
};

export const upcomingScreens: ScreenDefinition[] = [
  {
    name: "UpcomingPayments",
    access: "signedIn",
    title: "upcoming.title",
    getComponent: () => require("./UpcomingPaymentsScreen").UpcomingPaymentsScreen,
  },
];
