import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Currency } from "@/utils/money";

export type AccountsRoutes = {
  Accounts: undefined;
  AccountDetail: { accountId: string };
  OpenAccount:
    | {
        type?: "current" | "participation";
        currency?: Currency;
        amount?: string;
        termMonths?: number;
      }
    | undefined;
};

export const accountsScreens: ScreenDefinition[] = [
  { name: "HomeTab", access: "tab", getComponent: () => require("./HomeScreen").HomeScreen },
];
