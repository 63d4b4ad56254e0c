import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { ResultHeader } from "@/components/ResultHeader";
import { Text } from "@/components/Text";
import { type ApplicationDetail, isUndecided } from "@/lib/financing/queries";
import { useFormat } from "@/lib/i18n/useFormat";

import { STATUS_APPEARANCES } from "./appearances";

export function ApplicationHeader({ application }: { application: ApplicationDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { status, offerExpiresAt, sellerPaymentDate, rejectReason } = application;

  function getMessage() {
    if (isUndecided(application)) return t("financing.messages.undecided");
    if (status === "payment_failed") return t("financing.messages.paymentFailed");
    if (status === "approved" && offerExpiresAt) {
      return t("financing.detail.validUntil", { date: formatDate(offerExpiresAt, "dateTime") });
    }
    if (sellerPaymentDate) {
      return t("financing.detail.paymentQueued", {
        date: formatDate(sellerPaymentDate, "weekday"),
      });
    }
    if (application.isSellerPaymentPending) return t("financing.detail.paymentPending");
    return rejectReason ?? undefined;
  }

  const message = getMessage();
  const { requestedAmount, requestedTermMonths } = application;
  return (
    <>
      <ResultHeader title={t(`financing.headlines.${status}`)} {...STATUS_APPEARANCES[status]}>
        <LargeAmount amount={application.amount} currency="TRY" />
        {message && (
          <Text variant="secondary" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </ResultHeader>
      {status === "approved" && requestedAmount !== null && requestedTermMonths !== null && (
        <Banner
          tone="warning"
          message={t("financing.detail.changedOffer", {
            amount: formatMoney(requestedAmount, "TRY"),
            term: t("loans.terms.termLength", { count: requestedTermMonths }),
          })}
        />
      )}
    </>
  );
}
