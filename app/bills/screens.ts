import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Schemas } from "@/lib/api/types";

export type BillsRoutes = {
  Bills: undefined;
  Billers: { kind?: Schemas["BillerKind"]; zakatAmount?: string } | undefined;
  BillLookup: { billerId: string };
  BillForm: { billerId: string; subscriberNumber: string; billNumber?: string };
  DonationForm: { billerId: string; zakatAmount?: string };
  BillReview: { draftId: string };
  BillCode: { draftId: string };
  BillReceipt: { paymentId: string };
  BillHistory: { subscriptionId?: string } | undefined;
  BillSubscription: { subscriptionId: string };
  BillInstruction: { subscriptionId: string };
  BillInstructionCode: { subscriptionId: string; accountId: string; cap: string };
};

export const billsScreens: ScreenDefinition[] = [
  {
    name: "Bills",
    access: "signedIn",
    title: "bills.title",
    hasLargeTitle: true,
    getComponent: () => require("./BillsScreen").BillsScreen,
  },
  {
    name: "Billers",
    access: "signedIn",
    title: "bills.billers.title",
    getComponent: () => require("./BillersScreen").BillersScreen,
  },
  {
    name: "BillLookup",
    access: "signedIn",
    title: "bills.lookup.title",
    getComponent: () => require("./BillLookupScreen").BillLookupScreen,
  },
  {
    name: "BillForm",
    access: "signedIn",
    title: "bills.form.title",
    getComponent: () => require("./BillFormScreen").BillFormScreen,
  },
  {
    name: "DonationForm",
    access: "signedIn",
    title: "bills.kinds.donation",
    getComponent: () => require("./DonationFormScreen").DonationFormScreen,
  },
  {
    name: "BillReview",
    access: "signedIn",
    title: "bills.review.title",
    getComponent: () => require("./BillReviewScreen").BillReviewScreen,
  },
  {
    name: "BillCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./BillCodeScreen").BillCodeScreen,
  },
  {
    name: "BillReceipt",
    access: "signedIn",
    title: "bills.receipt.title",
    getComponent: () => require("./BillReceiptScreen").BillReceiptScreen,
  },
  {
    name: "BillHistory",
    access: "signedIn",
    title: "bills.history.title",
    hasLargeTitle: true,
    getComponent: () => require("./BillHistoryScreen").BillHistoryScreen,
  },
  {
    name: "BillSubscription",
    access: "signedIn",
    title: "bills.subscription.title",
    getComponent: () => require("./BillSubscriptionScreen").BillSubscriptionScreen,
  },
  {
    name: "BillInstruction",
    access: "signedIn",
    title: "bills.automatic.title",
    getComponent: () => require("./BillInstructionScreen").BillInstructionScreen,
  },
  {
    name: "BillInstructionCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./BillInstructionCodeScreen").BillInstructionCodeScreen,
  },
];
