import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { StatementFilter } from "@/lib/accounts/statementFilter";
import type { OpenAccountDefaults } from "@/lib/accounts/useOpenAccountForm";
import type { Currency } from "@/utils/money";

export type AccountsRoutes = {
  Accounts: undefined;
  AccountDetail: { accountId: string };
  AccountOptions: { accountId: string };
  AccountHolds: { accountId: string };
  StatementLine: { accountId: string; lineId: string };
  StatementExport: { accountId: string; filter?: StatementFilter };
  OpenAccount: OpenAccountDefaults | undefined;
  OpenAccountReview: { currency: Currency; branchId: string };
  AccountOpened: { accountId: string };
};

export const accountsScreens: ScreenDefinition[] = [
  { name: "HomeTab", access: "tab", getComponent: () => require("./HomeScreen").HomeScreen },
  {
    name: "Accounts",
    access: "signedIn",
    title: "accounts.list.title",
    hasLargeTitle: true,
    getComponent: () => require("./AccountsScreen").AccountsScreen,
  },
  {
    name: "AccountDetail",
    access: "signedIn",
    title: "common.account",
    getComponent: () => require("./AccountDetailScreen").AccountDetailScreen,
  },
  {
    name: "AccountOptions",
    access: "signedIn",
    title: "accounts.detail.options",
    getComponent: () => require("./AccountOptionsScreen").AccountOptionsScreen,
  },
  {
    name: "AccountHolds",
    access: "signedIn",
    title: "accounts.holds.title",
    getComponent: () => require("./AccountHoldsScreen").AccountHoldsScreen,
  },
  {
    name: "StatementLine",
    access: "signedIn",
    title: "accounts.line.title",
    getComponent: () => require("./StatementLineScreen").StatementLineScreen,
  },
  {
    name: "StatementExport",
    access: "signedIn",
    title: "accounts.export.title",
    getComponent: () => require("./StatementExportScreen").StatementExportScreen,
  },
  {
    name: "OpenAccount",
    access: "signedIn",
    title: "accounts.open.title",
    getComponent: () => require("./OpenAccountScreen").OpenAccountScreen,
  },
  {
    name: "OpenAccountReview",
    access: "signedIn",
    title: "accounts.open.reviewTitle",
    getComponent: () => require("./OpenAccountReviewScreen").OpenAccountReviewScreen,
  },
  {
    name: "AccountOpened",
    access: "signedIn",
    title: "accounts.open.title",
    getComponent: () => require("./AccountOpenedScreen").AccountOpenedScreen,
  },
];
