import type { ParseKeys, TFunction } from "i18next";

import type { Destination } from "@/lib/navigation";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";
import type { Tone } from "@/styles/theme";

import type { Approval } from "./queries";

interface ApprovalKindDefinition {
  label: ParseKeys;
  tone: Tone;
  /** Returns the screen of the payment that the approval request refers to. */
  getSubjectScreen: (subjectId: string) => Destination;
}

export const APPROVAL_KINDS: Record<Approval["kind"], ApprovalKindDefinition> = {
  transfer: {
    label: "approvals.kinds.transfer",
    tone: FEATURE_TILES.transfer.tone,
    getSubjectScreen: (transferId) => ({ name: "TransferReceipt", params: { transferId } }),
  },
  loan_repayment: {
    label: "approvals.kinds.loan_repayment",
    tone: KIND_TILES.loan_repayment.tone,
    getSubjectScreen: (repaymentId) => ({ name: "RepaymentDetail", params: { repaymentId } }),
  },
  bulk_payment: {
    label: "approvals.kinds.bulk_payment",
    tone: FEATURE_TILES.bulk_payment.tone,
    getSubjectScreen: (bulkPaymentId) => ({ name: "BulkPaymentDetail", params: { bulkPaymentId } }),
  },
  bill_payment: {
    label: "approvals.kinds.bill_payment",
    tone: KIND_TILES.bill_payment.tone,
    getSubjectScreen: (paymentId) => ({ name: "BillReceipt", params: { paymentId } }),
  },
  trade: {
    label: "approvals.kinds.trade",
    tone: KIND_TILES.fx_trade.tone,
    getSubjectScreen: (tradeId) => ({ name: "TradeReceipt", params: { tradeId } }),
  },
};

export function getKindLabel({ kind, transfer }: Approval, t: TFunction): string {
  return transfer ? t(`transfers.types.${transfer.type}`) : t(APPROVAL_KINDS[kind].label);
}
