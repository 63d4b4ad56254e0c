import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import type { Approval } from "@/lib/approvals/queries";
import type { Tone } from "@/styles/theme";

export const STATUS_APPEARANCES: Record<Approval["status"], { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "hourglass-outline" },
  approved: { tone: "positive", icon: "checkmark" },
  rejected: { tone: "negative", icon: "close" },
  cancelled: { tone: "textMuted", icon: "arrow-undo-outline" },
  expired: { tone: "textMuted", icon: "time-outline" },
};

export function ApprovalStatusBadge({ status }: Pick<Approval, "status">) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_APPEARANCES[status].tone} label={t(`approvals.statuses.${status}`)} />;
}
