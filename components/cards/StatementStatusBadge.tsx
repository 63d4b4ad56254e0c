import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import type { Schemas } from "@/lib/api/types";
import type { Tone } from "@/styles/theme";

type Status = Schemas["CardStatementStatus"];

const TONES: Record<Status, Tone> = {
  unpaid: "warning",
  minimum_paid: "info",
  paid: "positive",
  overdue: "negative",
  carried_over: "textMuted",
};

export function StatementStatusBadge({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`cards.statements.statuses.${status}`)} />;
}
