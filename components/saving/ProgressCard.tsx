import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Card, Divider } from "@/components/Card";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPriceFormat } from "@/lib/markets/useRates";
import { useSavingFormat } from "@/lib/saving/useSavingFormat";
import type { SavingOrderDetail } from "@/lib/saving/useSavingOrders";

import { GoalProgress } from "./GoalProgress";

/** Shows the quantity that the order has bought, its cost and its current value. */
export function ProgressCard({ order }: { order: SavingOrderDetail }) {
  const { t } = useTranslation();
  const { formatBalance, formatMoney } = useFormat();
  const { formatName } = useSavingFormat();
  const { quantity, cost, averageCost } = order.progress;

  return (
    <Card>
      <AmountHeadline
        label={formatName(order)}
        isBalance
        amount={quantity}
        currency={order.currency}
        caption={t(averageCost ? "saving.progress.saved" : "saving.progress.nothingYet")}
      />
      <GoalProgress order={order} />
      {averageCost && (
        <>
          <Divider />
          <Stack gap="sm">
            <SummaryLine
              label={t("saving.progress.averageCost")}
              value={formatMoney(averageCost, "TRY", getPriceFormat(order.currency))}
            />
            <SummaryLine label={t("saving.progress.cost")} value={formatBalance(cost, "TRY")} />
            <SummaryLine
              label={t("saving.progress.value")}
              value={formatBalance(order.currentValue, "TRY")}
            />
          </Stack>
        </>
      )}
    </Card>
  );
}
