import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import type { BulkPayment } from "@/lib/bulk/queries";
import type { Tone } from "@/styles/theme";

const TONES: Record<BulkPayment["status"], Tone> = {
  draft: "info",
  pending_approval: "warning",
  scheduled: "info",
  failed: "negative",
  processing: "info",
  completed: "positive",
  rejected: "negative",
  cancelled: "textMuted",
  expired: "textMuted",
};

export function BulkStatusBadge({ status }: Pick<BulkPayment, "status">) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`bulk.statuses.${status}`)} />;
}
