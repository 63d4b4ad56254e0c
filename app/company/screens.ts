import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { ChangeDecision } from "@/lib/company/changes";

export type CompanyRoutes = {
  CompanyUsers: undefined;
  CompanyUserDetail: { userId: string };
  CompanyUserAdd: undefined;
  CompanyUserEdit: { userId: string };
  CompanyChange: { changeId: string };
  CompanyChangeDecision: { changeId: string; decision: ChangeDecision };
  SigningRules: undefined;
  SigningRuleEdit: { accountId: string };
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
    name: "CompanyChange",
    access: "signedIn",
    title: "company.changes.title",
    getComponent: () => require("./CompanyChangeScreen").CompanyChangeScreen,
  },
  {
    name: "CompanyChangeDecision",
    access: "signedIn",
    title: "company.changes.title",
    getComponent: () => require("./CompanyChangeDecisionScreen").CompanyChangeDecisionScreen,
  },
  {
    name: "SigningRules",
    access: "signedIn",
    title: "company.rules.title",
    hasLargeTitle: true,
    getComponent: () => require("./SigningRulesScreen").SigningRulesScreen,
  },
  {
    name: "SigningRuleEdit",
    access: "signedIn",
    title: "company.changes.rule",
    getComponent: () => require("./SigningRuleEditScreen").SigningRuleEditScreen,
  },
  {
    name: "ActivityLog",
    access: "signedIn",
    title: "common.menu.activity",
    hasLargeTitle: true,
    getComponent: () => require("./ActivityLogScreen").ActivityLogScreen,
  },
];
