import type { TFunction } from "i18next";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { ResultHeader } from "@/components/ResultHeader";
import { ShareableReceipt } from "@/components/ShareableReceipt";
import type { BillPayment } from "@/lib/bills/queries";

import { BillPaymentDetails } from "./BillPaymentDetails";
import { STATUS_APPEARANCES } from "./appearances";

/** The biller's rejection reasons that have a translation. */
const REFUND_REASONS = ["already_paid", "amount_changed", "subscription_closed"] as const;

/** The part of the receipt screen that is shared as an image. */
export function BillReceipt({ payment, ref }: { payment: BillPayment; ref: Ref<View> }) {
  const { t } = useTranslation();
  const { status, isZakat, kind } = payment;
  const { tone, icon } = STATUS_APPEARANCES[status];
  const explanation = getExplanation(payment, t);
  const kindLabel = t(`bills.kinds.${isZakat ? "zakat" : kind}`);
  return (
    <ShareableReceipt ref={ref}>
      <ResultHeader title={t(`bills.receipt.headlines.${status}`)} tone={tone} icon={icon}>
        <LargeAmount amount={payment.amount} currency="TRY" />
        <Badge tone={tone} label={`${kindLabel} · ${t(`bills.statuses.${status}`)}`} />
      </ResultHeader>
      {explanation && <Banner tone={tone} message={explanation} />}
      <BillPaymentDetails payment={payment} />
    </ShareableReceipt>
  );
}

function getExplanation({ status, rejectReason }: BillPayment, t: TFunction): string | undefined {
  switch (status) {
    case "pending_approval":
    case "in_progress":
      return t(`bills.receipt.explanations.${status}`);
    case "rejected":
      return t("bills.receipt.explanations.rejected", { reason: rejectReason });
    case "refunded": {
      const reason = REFUND_REASONS.find((code) => code === rejectReason) ?? "other";
      return t(`bills.receipt.refundReasons.${reason}`);
    }
    default:
      return undefined;
  }
}
