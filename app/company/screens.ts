import type { ScreenDefinition } from "@/app/navigation/definitions";

export type CompanyRoutes = {
  CompanyUsers: undefined;
  CompanyUserDetail: { userId: string };
  CompanyUserAdd: undefined;
  CompanyUserEdit: { userId: string };
  ActivityLog: undefined;
};

export const companyScreens: ScreenDefinition[] = [
  {
    name: "CompanyUsers",
    access: "signedIn",
    title: "common.menu.companyUsers",
    hasLargeTitle: true,
    getComponent: () => require("./CompanyUsersScreen").CompanyUsersScreen,
  },
  {
    name: "CompanyUserDetail",
    access: "signedIn",
    title: "company.detail.title",
    getComponent: () => require("./CompanyUserDetailScreen").CompanyUserDetailScreen,
  },
  {
    name: "CompanyUserAdd",
    access: "signedIn",
    title: "company.users.add",
    getComponent: () => require("./CompanyUserFormScreens").CompanyUserAddScreen,
  },
  {
    name: "CompanyUserEdit",
    access: "signedIn",
    title: "company.form.editTitle",
    getComponent: () => require("./CompanyUserFormScreens").CompanyUserEditScreen,
  },
  {
    name: "ActivityLog",
    access: "signedIn",
    title: "common.menu.activity",
    hasLargeTitle: true,
    getComponent: () => require("./ActivityLogScreen").ActivityLogScreen,
  },
];
