import type { ScreenDefinition } from "@/app/navigation/definitions";

export type LoansRoutes = {
  Loans: undefined;
  LoanDetail: { loanId: string };
  LoanRepayment: { loanId: string; accountId?: string; installmentCount?: number };
};

export const loansScreens: ScreenDefinition[] = [];
