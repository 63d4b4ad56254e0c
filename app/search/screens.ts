import type { ScreenDefinition } from "@/app/navigation/definitions";

export type SearchRoutes = {
  /** A statement passes `searchText` and `accountId` to repeat its search without a date range. */
  Search: { searchText: string; accountId: string } | undefined;
  RecentActivity: undefined;
};

export const searchScreens: ScreenDefinition[] = [
  {
    name: "Search",
    access: "signedIn",
    title: "search.title",
    getComponent: () => require("./SearchScreen").SearchScreen,
  },
  {
    name: "RecentActivity",
    access: "signedIn",
    title: "search.activity.title",
    hasLargeTitle: true,
    getComponent: () => require("./RecentActivityScreen").RecentActivityScreen,
  },
];
