import type { Schemas, User } from "@/lib/api/types";
import type { Destination } from "@/lib/navigation";
import type { Currency } from "@/utils/money";

export type Notification = Schemas["NotificationResponse"];

/** Returns the screen of the record that `notification` is about, if `user` can open one. */
export function findDestination(
  { target, targetId: id }: Notification,
  user: User | undefined,
): Destination | undefined {
  if (target === null || id === null) return undefined;
  const canManageUsers = user?.capabilities.includes("manage_users");
  const destinations: Record<typeof target, Destination | undefined> = {
    account: { name: "AccountDetail", params: { accountId: id } },
    transfer: { name: "TransferReceipt", params: { transferId: id } },
    approval: { name: "ApprovalDetail", params: { approvalId: id } },
    company_user: canManageUsers
      ? { name: "CompanyUserDetail", params: { userId: id } }
      : undefined,
    company_change: canManageUsers
      ? { name: "CompanyChange", params: { changeId: id } }
      : undefined,
    trade: { name: "TradeReceipt", params: { tradeId: id } },
    loan: { name: "LoanDetail", params: { loanId: id } },
    financing: { name: "FinancingDetail", params: { financingId: id } },
    card: { name: "Cards", params: { cardId: id } },
    gold_order: { name: "GoldOrderDetail", params: { goldOrderId: id } },
    support_case: { name: "SupportCase", params: { caseId: id } },
    upcoming_payments: { name: "UpcomingPayments", params: { accountId: id } },
    help: { name: "Help", params: undefined },
    rate: { name: "RateDetail", params: { currency: id as Currency } },
    saving_order: { name: "SavingOrder", params: { orderId: id } },
    scheduled_transfer: { name: "ScheduledTransferDetail", params: { scheduledTransferId: id } },
    bill_payment: { name: "BillReceipt", params: { paymentId: id } },
    bill_subscription: { name: "BillSubscription", params: { subscriptionId: id } },
    bulk_payment: { name: "BulkPaymentDetail", params: { bulkPaymentId: id } },
  };
  return destinations[target];
}
