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
  CardStatements: { cardId: string };
  CardStatement: { statementId: string };
  CardBilling: { cardId: string };
  CardPoints: { cardId: string };
  CardCreditBalance: { cardId: string };
  NewCard: undefined;
  CardApplication: undefined;
  CardLimitIncrease: { cardId: string };
  DebitCardOrder: undefined;
  NewVirtualCard: undefined;
  VirtualCardSettings: { cardId: string };
  CardNumber: { cardId: string };
  CardActivation: { cardId: string };
  CardLimit: { cardId: string };
  CardLoss: { cardId: string };
  CardDispute: { transactionId: string };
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
  {
    name: "CardStatements",
    access: "signedIn",
    title: "cards.statements.title",
    hasLargeTitle: true,
    getComponent: () => require("./CardStatementsScreen").CardStatementsScreen,
  },
  {
    name: "CardStatement",
    access: "signedIn",
    title: "cards.statements.detailTitle",
    getComponent: () => require("./CardStatementScreen").CardStatementScreen,
  },
  {
    name: "CardBilling",
    access: "signedIn",
    title: "cards.billing.title",
    getComponent: () => require("./CardBillingScreen").CardBillingScreen,
  },
  {
    name: "CardPoints",
    access: "signedIn",
    title: "cards.points.title",
    getComponent: () => require("./CardPointsScreen").CardPointsScreen,
  },
  {
    name: "CardCreditBalance",
    access: "signedIn",
    title: "cards.creditBalance.title",
    getComponent: () => require("./CardCreditBalanceScreen").CardCreditBalanceScreen,
  },
  {
    name: "NewCard",
    access: "signedIn",
    title: "cards.new.title",
    getComponent: () => require("./NewCardScreen").NewCardScreen,
  },
  {
    name: "CardApplication",
    access: "signedIn",
    title: "cards.application.title",
    getComponent: () => require("./CardApplicationScreen").CardApplicationScreen,
  },
  {
    name: "CardLimitIncrease",
    access: "signedIn",
    title: "cards.application.increaseTitle",
    getComponent: () => require("./CardApplicationScreen").CardApplicationScreen,
  },
  {
    name: "DebitCardOrder",
    access: "signedIn",
    title: "cards.order.title",
    getComponent: () => require("./DebitCardOrderScreen").DebitCardOrderScreen,
  },
  {
    name: "NewVirtualCard",
    access: "signedIn",
    title: "cards.virtual.createTitle",
    getComponent: () => require("./NewVirtualCardScreen").NewVirtualCardScreen,
  },
  {
    name: "VirtualCardSettings",
    access: "signedIn",
    title: "cards.virtual.editTitle",
    getComponent: () => require("./VirtualCardSettingsScreen").VirtualCardSettingsScreen,
  },
  {
    name: "CardNumber",
    access: "signedIn",
    title: "cards.number.title",
    getComponent: () => require("./CardNumberScreen").CardNumberScreen,
  },
  {
    name: "CardActivation",
    access: "signedIn",
    title: "cards.activation.title",
    getComponent: () => require("./CardActivationScreen").CardActivationScreen,
  },
  {
    name: "CardLimit",
    access: "signedIn",
    title: "cards.limitChange.title",
    getComponent: () => require("./CardLimitScreen").CardLimitScreen,
  },
  {
    name: "CardLoss",
    access: "signedIn",
    title: "cards.loss.title",
    getComponent: () => require("./CardLossScreen").CardLossScreen,
  },
  {
    name: "CardDispute",
    access: "signedIn",
    title: "cards.dispute.title",
    getComponent: () => require("./CardDisputeScreen").CardDisputeScreen,
  },
];
