import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Schemas } from "@/lib/api/types";

export type CardsRoutes = {
  Cards: { cardId?: string } | undefined;
  CardControls: { cardId: string };
  CardPin: { cardId: string };
  CardSpending: { cardId: string };
  CardInstallments: { cardId: string };
  CardTransactions: { cardId: string; month?: string; category?: Schemas["SpendingCategory"] };
  CardPayment: { cardId: string };
  CardPaymentReview: { draftId: string };
  CardPaymentReceipt: { paymentId: string };
};

export const cardsScreens: ScreenDefinition[] = [
  { name: "CardsTab", access: "tab", getComponent: () => require("./CardsScreen").CardsTabScreen },
  {
    name: "Cards",
    access: "signedIn",
    title: "cards.title",
    hasLargeTitle: true,
    getComponent: () => require("./CardsScreen").CardsScreen,
  },
  {
    name: "CardControls",
    access: "signedIn",
    title: "cards.controls.title",
    getComponent: () => require("./CardControlsScreen").CardControlsScreen,
  },
  {
    name: "CardPin",
    access: "signedIn",
    title: "cards.pin.title",
    getComponent: () => require("./CardPinScreen").CardPinScreen,
  },
  {
    name: "CardSpending",
    access: "signedIn",
    title: "cards.spending.title",
    getComponent: () => require("./CardSpendingScreen").CardSpendingScreen,
  },
  {
    name: "CardInstallments",
    access: "signedIn",
    title: "cards.installments.title",
    hasLargeTitle: true,
    getComponent: () => require("./CardInstallmentsScreen").CardInstallmentsScreen,
  },
  {
    name: "CardTransactions",
    access: "signedIn",
    title: "cards.transactions.title",
    hasLargeTitle: true,
    getComponent: () => require("./CardTransactionsScreen").CardTransactionsScreen,
  },
  {
    name: "CardPayment",
    access: "signedIn",
    title: "cards.payment.title",
    getComponent: () => require("./CardPaymentScreen").CardPaymentScreen,
  },
  {
    name: "CardPaymentReview",
    access: "signedIn",
    title: "cards.payment.reviewTitle",
    getComponent: () => require("./CardPaymentReviewScreen").CardPaymentReviewScreen,
  },
  {
    name: "CardPaymentReceipt",
    access: "signedIn",
    title: "cards.payment.receiptTitle",
    getComponent: () => require("./CardPaymentReceiptScreen").CardPaymentReceiptScreen,
  },
];
