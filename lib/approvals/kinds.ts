import type { ParseKeys, TFunction } from "i18next";

import type { Destination } from "@/lib/navigation";

import type { Approval } from "./queries";

interface ApprovalKindDefinition {
  label: ParseKeys;
  /** The screen that shows the payment itself. */
  getSubjectScreen: (subjectId: string) => Destination;
}

export const APPROVAL_KINDS: Record<Approval["kind"], ApprovalKindDefinition> = {
  transfer: {
    label: "approvals.kinds.transfer",
    getSubjectScreen: (transferId) => ({ name: "TransferReceipt", params: { transferId } }),
  },
  loan_repayment: {
    label: "approvals.kinds.loan_repayment",
    getSubjectScreen: (repaymentId) => ({ name: "RepaymentDetail", params: { repaymentId } }),
  },
  bulk_payment: {
    label: "approvals.kinds.bulk_payment",
    getSubjectScreen: (bulkPaymentId) => ({ name: "BulkPaymentDetail", params: { bulkPaymentId } }),
  },
  bill_payment: {
    label: "approvals.kinds.bill_payment",
    getSubjectScreen: (paymentId) => ({ name: "BillReceipt", params: { paymentId } }),
  },
  trade: {
    label: "approvals.kinds.trade",
    getSubjectScreen: (tradeId) => ({ name: "TradeReceipt", params: { tradeId } }),
  },
};

export function getKindLabel({ kind, transfer }: Approval, t: TFunction): string {
  return transfer ? t(`transfers.types.${transfer.type}`) : t(APPROVAL_KINDS[kind].label);
}
