import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { ActivityToolbar } from "@/components/company/ActivityToolbar";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { type ActivityFilter, buildActivityQuery, getActionLabel } from "@/lib/company/activity";
import { useDifferenceFormat } from "@/lib/company/useDifferenceFormat";
import { useFormat } from "@/lib/i18n/useFormat";

/** A row shows at most this many differences. The CompanyChange screen shows all of them. */
const MAX_DIFFERENCE_COUNT = 3;

/** Keyed by audit action, or by the part of the action before the dot. */
const ICONS: Record<string, IconName> = {
  account: "wallet-outline",
  approval: "checkmark-done-outline",
  "approval.expired": "time-outline",
  "approval.rejected": "close-outline",
  bill_payment: "receipt-outline",
  bill_subscription: "receipt-outline",
  bulk_payment: "documents-outline",
  card: "card-outline",
  company: "business-outline",
  company_change: "hourglass-outline",
  company_user: "person-outline",
  financing: "document-text-outline",
  fx_trade: "trending-up-outline",
  gold_order: "cube-outline",
  loan_repayment: "calendar-outline",
  participation: "leaf-outline",
  password: "key-outline",
  qr_payment: "qr-code-outline",
  saving_order: "trending-up-outline",
  scheduled_transfer: "repeat-outline",
  session: "log-in-outline",
  signing_rule: "people-outline",
  transfer: "swap-horizontal-outline",
  waiting_payment: "pause-outline",
};

export function ActivityLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [filter, setFilter] = useState<ActivityFilter>({});
  const query = useApiPages("/company/activity", { query: buildActivityQuery(filter) });
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <ListScreen
      query={query}
      getKey={(event) => event.id}
      getGroupTitle={(event) => formatDay(event.createdAt)}
      renderItem={(event) => <ActivityRow event={event} />}
      header={
        <ActivityToolbar
          filter={filter}
          onChange={setFilter}
          canExport={Boolean(query.data?.length)}
        />
      }
      empty={
        isFiltered ? (
          <EmptyState
            icon="search-outline"
            title={t("company.activity.noMatchTitle")}
            message={t("company.activity.noMatchMessage")}
            action={{ label: t("accounts.statement.reset"), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState
            icon="list-outline"
            title={t("company.activity.emptyTitle")}
            message={t("company.activity.emptyMessage")}
          />
        )
      }
    />
  );
}

function ActivityRow({ event }: { event: Schemas["ActivityResponse"] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const formatDifference = useDifferenceFormat();
  const { changeId, differences } = event;
  const [subject = ""] = event.action.split(".");
  const actorName = event.actorName ?? t("company.activity.bank");
  const actorLine = t("company.activity.actor", {
    name: actorName,
    time: formatDate(event.createdAt, "time"),
  });
  const amount = event.amount && event.currency && formatMoney(event.amount, event.currency);
  const subjectLine = [amount, event.counterparty].filter(Boolean).join(" · ");
  const differenceLines = differences
    .slice(0, MAX_DIFFERENCE_COUNT)
    .map(formatDifference)
    .map(({ label, value }) => `${label}: ${value}`);
  const hiddenCount = differences.length - differenceLines.length;
  if (hiddenCount > 0) differenceLines.push(t("company.differences.more", { count: hiddenCount }));
  return (
    <ListRow
      icon={ICONS[event.action] ?? ICONS[subject] ?? "ellipsis-horizontal"}
      title={getActionLabel(event.action, t)}
      subtitle={[subjectLine, ...differenceLines, actorLine].filter(Boolean).join("\n")}
      onPress={changeId ? () => navigation.navigate("CompanyChange", { changeId }) : undefined}
    />
  );
}
