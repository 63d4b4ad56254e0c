import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useFormat } from "@/lib/i18n/useFormat";

interface TransferNoticesProps {
  needsApproval: boolean;
  queuedUntil: string | null;
}

/** Explains why a transfer will not be executed immediately. */
export function TransferNotices({ needsApproval, queuedUntil }: TransferNoticesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  // `queuedUntil` is not shown here, because the execution date depends on the time of approval.
  if (needsApproval) {
    return (
      <Banner
        tone="warning"
        icon="hourglass-outline"
        message={t("transfers.review.needsApproval")}
      />
    );
  }
  if (!queuedUntil) return null;
  const date = formatDate(queuedUntil, "weekday");
  return <Banner icon="time-outline" message={t("transfers.review.queued", { date })} />;
}
