import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { TransferFormParams } from "@/lib/transfers/formValues";

export type TransfersRoutes = {
  TransferForm: TransferFormParams | undefined;
  /** `isEditable` shows an edit button, for a review with no form below it on the stack. */
  TransferReview: { draftId: string; isEditable?: boolean };
  TransferCode: { draftId: string };
  TransferReceipt: { transferId: string };
  TransferHistory: undefined;
  Recipients: undefined;
  TransferLimit: undefined;
  TransferLimitCode: { limit: string };
  EasyAddress: undefined;
};

export const transfersScreens: ScreenDefinition[] = [
  {
    name: "TransferTab",
    access: "tab",
    getComponent: () => require("./TransferHubScreen").TransferHubScreen,
  },
  {
    name: "TransferForm",
    access: "signedIn",
    title: "transfers.form.title",
    getComponent: () => require("./TransferFormScreen").TransferFormScreen,
  },
  {
    name: "TransferReview",
    access: "signedIn",
    title: "transfers.review.title",
    getComponent: () => require("./TransferReviewScreen").TransferReviewScreen,
  },
  {
    name: "TransferCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./TransferCodeScreen").TransferCodeScreen,
  },
  {
    name: "TransferReceipt",
    access: "signedIn",
    title: "transfers.receipt.title",
    getComponent: () => require("./TransferReceiptScreen").TransferReceiptScreen,
  },
  {
    name: "Recipients",
    access: "signedIn",
    title: "transfers.recipients.title",
    hasLargeTitle: true,
    getComponent: () => require("./RecipientsScreen").RecipientsScreen,
  },
  {
    name: "TransferHistory",
    access: "signedIn",
    title: "transfers.history.title",
    hasLargeTitle: true,
    getComponent: () => require("./TransferHistoryScreen").TransferHistoryScreen,
  },
  {
    name: "TransferLimit",
    access: "signedIn",
    title: "transfers.limit.title",
    getComponent: () => require("./TransferLimitScreen").TransferLimitScreen,
  },
  {
    name: "TransferLimitCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./TransferLimitCodeScreen").TransferLimitCodeScreen,
  },
  {
    name: "EasyAddress",
    access: "signedIn",
    title: "transfers.easyAddress.title",
    getComponent: () => require("./EasyAddressScreen").EasyAddressScreen,
  },
];
