import { useTranslation } from "react-i18next";

import { Timeline, type TimelineStep } from "@/components/Timeline";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import { useFormat } from "@/lib/i18n/useFormat";

const DELIVERY_STEPS = ["placed", "preparing", "ready", "delivered"] as const;
const CANCELLATION_STEPS = ["placed", "cancelled"] as const;

export function GoldOrderTimeline({ order }: { order: GoldOrder }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const statuses = order.status === "cancelled" ? CANCELLATION_STEPS : DELIVERY_STEPS;

  const steps = statuses.map((status): TimelineStep => {
    const title = t(`gold.statuses.${status}`);
    const time = order[`${status}At`];
    if (!time) {
      const caption = status === "ready" ? t("gold.detail.codePendingHint") : undefined;
      return { title, caption, state: "upcoming" };
    }
    const caption = formatDate(time, "dateTime");
    if (status === "cancelled") {
      return { title, caption: `${caption}\n${t("gold.detail.refunded")}`, state: "failed" };
    }
    const isInProgress = status === "preparing" && order.status === status;
    return { title, caption, state: isInProgress ? "current" : "done" };
  });
  return <Timeline steps={steps} />;
}
