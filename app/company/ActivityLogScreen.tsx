import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { describeAction } from "@/lib/company/activity";
import { useFormat } from "@/lib/i18n/useFormat";

/** By action, or else by its part before the dot. */
const ICONS: Record<string, IconName> = {
  account: "wallet-outline",
  approval: "checkmark-done-outline",
  "approval.expired": "time-outline",
  "approval.rejected": "close-outline",
  bulk_payment: "documents-outline",
  card: "card-outline",
  company: "business-outline",
  company_user: "person-outline",
  financing: "document-text-outline",
  fx_trade: "trending-up-outline",
  gold_order: "cube-outline",
  loan_repayment: "calendar-outline",
  participation: "leaf-outline",
  password: "key-outline",
  qr_payment: "qr-code-outline",
  scheduled_transfer: "repeat-outline",
  session: "log-in-outline",
  transfer: "swap-horizontal-outline",
};

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useApiPages("/company/activity", {});
  return (
    <ListScreen
      query={query}
      getKey={(event) => event.id}
      getGroupTitle={(event) => formatDay(event.createdAt)}
      renderItem={(event) => <ActivityRow event={event} />}
      empty={
        <EmptyState
          icon="list-outline"
          title={t("company.activity.emptyTitle")}
          message={t("company.activity.emptyMessage")}
        />
      }
    />
  );
}

function ActivityRow({ event }: { event: Schemas["ActivityResponse"] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [subject = ""] = event.action.split(".");
  const actorName = event.actorName ?? t("company.activity.bank");
  const actorLine = t("company.activity.actor", {
    name: actorName,
    time: formatDate(event.createdAt, "time"),
  });
  const amount = event.amount && event.currency && formatMoney(event.amount, event.currency);
  const subjectLine = [amount, event.counterparty].filter(Boolean).join(" · ");
  return (
    <ListRow
      icon={ICONS[event.action] ?? ICONS[subject] ?? "ellipsis-horizontal"}
      title={describeAction(event.action, t)}
      subtitle={[subjectLine, actorLine].filter(Boolean).join("\n")}
    />
  );
}
