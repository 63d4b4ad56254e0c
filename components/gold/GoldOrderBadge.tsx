import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import type { Tone } from "@/styles/theme";

const STATUS_TONES: Record<GoldOrder["status"], Tone> = {
  draft: "textMuted",
  placed: "info",
  preparing: "warning",
  ready: "primary",
  delivered: "positive",
  cancelled: "textMuted",
};

export function GoldOrderBadge({ status }: Pick<GoldOrder, "status">) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`gold.statuses.${status}`)} />;
}
