import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { LargeAmount } from "@/components/LargeAmount";
import { ResultHeader } from "@/components/ResultHeader";
import { ShareableReceipt } from "@/components/ShareableReceipt";
import { useFormat } from "@/lib/i18n/useFormat";
import { getDisplayStatus, type TransferDetail } from "@/lib/transfers/useTransfer";

import { TransferDetails } from "./TransferDetails";
import { STATUS_APPEARANCES } from "./appearances";

/** The core service's return reasons that have a translation. */
const RETURN_REASONS = ["account_closed", "account_not_found", "name_mismatch"] as const;

/** The part of the receipt screen that is shared as an image. */
export function TransferReceipt({ transfer, ref }: { transfer: TransferDetail; ref: Ref<View> }) {
  const { t } = useTranslation();
  const explanation = useStatusExplanation(transfer);
  const status = getDisplayStatus(transfer);
  const { tone, icon } = STATUS_APPEARANCES[status];
  const type = t(`transfers.types.${transfer.type}`);

  return (
    <ShareableReceipt ref={ref}>
      <ResultHeader title={t(`transfers.headlines.${status}`)} tone={tone} icon={icon}>
        <LargeAmount amount={transfer.amount} currency={transfer.currency} />
        <Badge tone={tone} label={`${type} · ${t(`transfers.statuses.${status}`)}`} />
      </ResultHeader>
      {explanation && <Banner tone={tone} message={explanation} />}
      <TransferDetails transfer={transfer} />
    </ShareableReceipt>
  );
}

function useStatusExplanation(transfer: TransferDetail) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { executionDate, rejectReason } = transfer;
  const status = getDisplayStatus(transfer);
  switch (status) {
    case "draft":
    case "sent":
      return undefined;
    case "queued":
      return t("transfers.explanations.queued", { date: formatDate(executionDate, "weekday") });
    case "rejected":
      return t("transfers.explanations.rejected", { reason: rejectReason });
    case "failed": {
      const reason = RETURN_REASONS.find((code) => code === rejectReason) ?? "other";
      return `${t(`transfers.returnReasons.${reason}`)} ${t("transfers.explanations.failed")}`;
    }
    default:
      return t(`transfers.explanations.${status}`);
  }
}
