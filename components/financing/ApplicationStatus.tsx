import { useTranslation } from "react-i18next";

import { ResultHeader } from "@/components/ResultHeader";
import { Timeline } from "@/components/Timeline";
import { type ApplicationDetail, isUndecided } from "@/lib/financing/queries";
import { listApplicationSteps } from "@/lib/financing/timeline";
import { useFormat } from "@/lib/i18n/useFormat";

import { STATUS_APPEARANCES } from "./appearances";

export function ApplicationHeader({ application }: { application: ApplicationDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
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
    return rejectReason ?? undefined;
  }

  return (
    <ResultHeader
      title={t(`financing.headlines.${status}`)}
      message={getMessage()}
      {...STATUS_APPEARANCES[status]}
    />
  );
}

export function ApplicationTimeline({ application }: { application: ApplicationDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const steps = listApplicationSteps(application).map(({ title, time, state }) => ({
    title: t(title),
    caption: time ? formatDate(time, "dateTime") : undefined,
    state,
  }));
  return <Timeline steps={steps} />;
}
