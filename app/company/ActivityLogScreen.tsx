import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { ActivityToolbar } from "@/components/company/ActivityToolbar";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { type ActivityFilter, buildActivityQuery, getActionLabel } from "@/lib/company/activity";
import { useDifferenceFormat } from "@/lib/company/useDifferenceFormat";
import { useFormat } from "@/lib/i18n/useFormat";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";

/** A row shows at most this many differences. The CompanyChange screen shows all of them. */
const MAX_DIFFERENCE_COUNT = 3;

/** Keyed by audit action, or by the part of the action before the dot. */
const ACTION_TILES: Record<string, Pick<ListRowProps, "icon" | "tone">> = {
  account: { icon: "wallet-outline", tone: "positive" },
  approval: { icon: "checkmark-done-outline", tone: "positive" },
  "approval.expired": { icon: "time-outline", tone: "textMuted" },
  "approval.rejected": { icon: "close-outline", tone: "negative" },
  atm_deposit: KIND_TILES.cash_deposit,
  atm_withdraw: KIND_TILES.cash_withdrawal,
  bill_payment: KIND_TILES.bill_payment,
  bill_subscription: KIND_TILES.bill_payment,
  bulk_payment: FEATURE_TILES.bulk_payment,
  card: KIND_TILES.card_payment,
  company: { icon: "business-outline", tone: "purple" },
  company_change: { icon: "hourglass-outline", tone: "warning" },
  "company_change.approved": { icon: "checkmark-done-outline", tone: "positive" },
  "company_change.rejected": { icon: "close-outline", tone: "negative" },
  company_user: { icon: "person-outline", tone: "purple" },
  device: { icon: "phone-portrait-outline", tone: "info" },
  financing: KIND_TILES.financing,
  fx_trade: KIND_TILES.fx_trade,
  gold_order: KIND_TILES.gold_order,
  loan_repayment: KIND_TILES.loan_repayment,
  participation: KIND_TILES.participation_deposit,
  password: { icon: "key-outline", tone: "warning" },
  qr_payment: KIND_TILES.qr_payment,
  saving_order: FEATURE_TILES.saving_order,
  scheduled_transfer: FEATURE_TILES.scheduled_transfer,
  session: { icon: "log-in-outline", tone: "info" },
  signing_rule: { icon: "people-outline", tone: "purple" },
  transfer: FEATURE_TILES.transfer,
  waiting_payment: { icon: "pause-outline", tone: "warning" },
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
      {...(ACTION_TILES[event.action] ?? ACTION_TILES[subject] ?? { icon: "ellipsis-horizontal" })}
      title={getActionLabel(event.action, t)}
      subtitle={[subjectLine, ...differenceLines, actorLine].filter(Boolean).join("\n")}
      onPress={changeId ? () => navigation.navigate("CompanyChange", { changeId }) : undefined}
    />
  );
}
