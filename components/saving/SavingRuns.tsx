import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import { useSavingFormat } from "@/lib/saving/useSavingFormat";
import type { SavingOrderDetail } from "@/lib/saving/useSavingOrders";
import type { Currency } from "@/utils/money";

/** The error codes of a run that have a translation. */
const CAUSES = [
  "price_above_maximum",
  "run_overdue",
  "insufficient_funds",
  "trade_too_small",
  "forbidden",
  "no_eligible_approver",
] as const;

export function SavingRuns({ order }: { order: SavingOrderDetail }) {
  const { t } = useTranslation();
  if (order.runs.length === 0) return null;
  return (
    <ListCard title={t("saving.runs.title")}>
      {order.runs.map((run) => (
        <RunRow key={run.id} run={run} currency={order.currency} />
      ))}
    </ListCard>
  );
}

function RunRow({ run, currency }: { run: SavingOrderDetail["runs"][number]; currency: Currency }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const { formatPrice } = useSavingFormat();
  const navigation = useNavigation();
  const { tradeId, price, quantity, total } = run;
  const title = formatDate(run.dueDate, "longDate");

  if (!(tradeId && price && quantity && total)) {
    const isFailed = run.status === "failed";
    const cause =
      CAUSES.find((code) => code === run.errorCode) ?? (isFailed ? "failed" : "skipped");
    return (
      <ListRow
        icon={isFailed ? "alert-circle-outline" : "play-skip-forward-outline"}
        tone={isFailed ? "negative" : "warning"}
        title={title}
        subtitle={t(`saving.runs.${cause}`)}
      />
    );
  }
  if (run.isCorrected) {
    return (
      <ListRow
        icon="arrow-undo-outline"
        tone="warning"
        title={title}
        subtitle={t("saving.runs.reversed")}
      />
    );
  }
  const openReceipt = () => navigation.navigate("TradeReceipt", { tradeId });
  if (run.tradeStatus !== "completed") {
    const isPending = run.tradeStatus === "pending_approval";
    return (
      <ListRow
        icon={isPending ? "hourglass-outline" : "close"}
        tone={isPending ? "warning" : "negative"}
        title={title}
        subtitle={t(isPending ? "saving.runs.pending" : "saving.runs.notApproved")}
        onPress={openReceipt}
      />
    );
  }
  return (
    <ListRow
      icon="checkmark"
      tone="positive"
      title={title}
      subtitle={t("saving.runs.price", { price: formatPrice(price, currency) })}
      value={formatBalance(quantity, currency)}
      valueCaption={formatBalance(total, "TRY")}
      onPress={openReceipt}
    />
  );
}
