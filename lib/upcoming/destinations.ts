import type { Account, Schemas } from "@/lib/api/types";
import type { Destination } from "@/lib/navigation";
import { listOwnDestinations } from "@/lib/transfers/ownAccounts";
import { Decimal } from "@/utils/money";

import type { AccountProjection, UpcomingPayment } from "./queries";

/** Returns the payment form for `payment` if `isPaying`, and otherwise its detail screen. */
export function getPaymentDestination(payment: UpcomingPayment, isPaying: boolean): Destination {
  const id = payment.subjectId;
  const destinations: Record<UpcomingPayment["kind"], Destination> = {
    financing_installment: {
      name: isPaying ? "LoanRepayment" : "LoanDetail",
      params: { loanId: id },
    },
    card_statement: { name: isPaying ? "CardPayment" : "Cards", params: { cardId: id } },
    bill: { name: "BillSubscription", params: { subscriptionId: id } },
    scheduled_transfer: { name: "ScheduledTransferDetail", params: { scheduledTransferId: id } },
    payroll: { name: "BulkPaymentDetail", params: { bulkPaymentId: id } },
    saving_order: { name: "SavingOrder", params: { orderId: id } },
  };
  return destinations[payment.kind];
}

/**
 * Returns a transfer form for the shortfall, from the own account with the highest projected
 * balance. If no account's projected balance covers it, returns a screen with `account`'s IBAN.
 */
export function getFundingDestination(
  account: Account,
  { amount }: Schemas["AccountShortfall"],
  accounts: Account[],
  projections: AccountProjection[],
  holderName: string,
): Destination {
  function getProjectedBalance({ id, available }: Account) {
    const projection = projections.find(({ accountId }) => accountId === id);
    return new Decimal(projection?.balances.at(-1)?.balance ?? available);
  }

  const [source] = listOwnDestinations(accounts, account)
    .filter((other) => other.canInitiate && getProjectedBalance(other).gte(amount))
    .sort((left, right) => getProjectedBalance(right).comparedTo(getProjectedBalance(left)));
  if (!source) {
    // ReceiveQr supports only TRY accounts. AccountDetail shows the IBAN of any other account.
    const name = account.currency === "TRY" ? "ReceiveQr" : "AccountDetail";
    return { name, params: { accountId: account.id } };
  }
  return {
    name: "TransferForm",
    params: {
      recipientMode: "saved",
      fromAccountId: source.id,
      toIban: account.iban,
      toName: holderName,
      amount,
    },
  };
}
