import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Schemas } from "@/lib/api/types";

export type TransfersRoutes = {
  TransferForm: Partial<Schemas["TransferDraftRequest-Input"]> | undefined;
  TransferReview: { draftId: string };
  TransferCode: { draftId: string };
  TransferReceipt: { transferId: string };
  TransferHistory: undefined;
};

export const transfersScreens: ScreenDefinition[] = [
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
];
