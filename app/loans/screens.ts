import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { RepaymentRequest } from "@/lib/loans/useRepaymentDraft";

export type LoansRoutes = {
  Loans: undefined;
  LoanDetail: { loanId: string };
  LoanRepayment: { loanId: string } & Partial<RepaymentRequest>;
  RepaymentReview: RepaymentRequest;
  /** `isResult` is true at the end of the repayment flow, where Done opens the loan. */
  RepaymentDetail: { repaymentId: string; isResult?: boolean };
  LoanCollection: { loanId: string };
  ClosureLetter: { loanId: string };
};

export const loansScreens: ScreenDefinition[] = [
  {
    name: "Loans",
    access: "signedIn",
    title: "loans.title",
    hasLargeTitle: true,
    getComponent: () => require("./LoansScreen").LoansScreen,
  },
  {
    name: "LoanDetail",
    access: "signedIn",
    title: "loans.detail.title",
    getComponent: () => require("./LoanDetailScreen").LoanDetailScreen,
  },
  {
    name: "LoanRepayment",
    access: "signedIn",
    title: "loans.repayment.title",
    getComponent: () => require("./LoanRepaymentScreen").LoanRepaymentScreen,
  },
  {
    name: "RepaymentReview",
    access: "signedIn",
    title: "loans.repayment.reviewTitle",
    getComponent: () => require("./RepaymentReviewScreen").RepaymentReviewScreen,
  },
  {
    name: "RepaymentDetail",
    access: "signedIn",
    title: "loans.repayment.receiptTitle",
    getComponent: () => require("./RepaymentDetailScreen").RepaymentDetailScreen,
  },
  {
    name: "LoanCollection",
    access: "signedIn",
    title: "loans.collection.title",
    getComponent: () => require("./LoanCollectionScreen").LoanCollectionScreen,
  },
  {
    name: "ClosureLetter",
    access: "signedIn",
    title: "loans.documents.closureLetter",
    getComponent: () => require("./ClosureLetterScreen").ClosureLetterScreen,
  },
];
