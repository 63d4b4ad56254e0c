import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { useFormat } from "@/lib/i18n/useFormat";
import type { SavingOrder } from "@/lib/saving/useSavingOrders";
import { Decimal } from "@/utils/money";

/** Shows the progress towards `goalQuantity`. Renders nothing for an order without a goal. */
export function GoalProgress({ order }: { order: SavingOrder }) {
  const { t } = useTranslation();
  const { formatBalance, formatPercent } = useFormat();
  if (order.goalQuantity === null) return null;

  // Rounded down, so that 100% means that the goal is reached.
  const ratio = Decimal.min(1, Decimal.div(order.progress.quantity, order.goalQuantity)).toFixed(
    2,
    Decimal.ROUND_DOWN,
  );
  const label = t("saving.progress.goal", {
    goal: formatBalance(order.goalQuantity, order.currency),
  });
  return (
    <Stack gap="sm">
      <ProgressBar
        ratio={Number(ratio)}
        label={label}
        tone={order.status === "completed" ? "positive" : "primary"}
      />
      <SummaryLine label={label} value={formatPercent(ratio)} />
    </Stack>
  );
}
