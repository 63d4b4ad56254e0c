import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { BillSubscription } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

/** Explains why automatic payment failed for, or will skip, the earliest affected bill. */
export function AutomaticPaymentProblem({ subscription }: { subscription: BillSubscription }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const cap = subscription.automaticPayment?.cap;
  const bill = subscription.bills.find(
    (item) => !item.paymentId && (item.errorCode || !item.willBePaidAutomatically),
  );
  if (!cap || !bill) return null;

  let message: string = t("bills.subscription.notPaid");
  if (new Decimal(bill.amount).greaterThan(cap)) {
    message = t("bills.subscription.aboveCap", { cap: formatMoney(cap, "TRY") });
  } else if (bill.willBePaidAutomatically) {
    const isInsufficientFunds = bill.errorCode === "insufficient_funds";
    message = t(`bills.subscription.${isInsufficientFunds ? "waitsForFunds" : "waitsForBiller"}`);
  }
  return <Banner tone="warning" message={message} />;
}
