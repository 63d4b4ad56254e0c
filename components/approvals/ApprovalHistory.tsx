import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { LargeTitle } from "@/components/LargeTitle";
import { ListScreen } from "@/components/ListScreen";
import { useApiPages } from "@/lib/api/useApiPages";
import { getKindLabel } from "@/lib/approvals/kinds";
import { useFormat } from "@/lib/i18n/useFormat";

import { ApprovalRow } from "./ApprovalRow";

export function ApprovalHistory({ viewSwitch }: { viewSwitch: ReactNode }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useApiPages("/approvals", { query: { view: "history" } });
  return (
    <ListScreen
      query={query}
      getKey={(approval) => approval.id}
      getGroupTitle={(approval) => formatDay(approval.createdAt)}
      renderItem={(approval) => (
        <ApprovalRow
          approval={approval}
          subtitle={`${getKindLabel(approval, t)} · ${approval.makerName}`}
        />
      )}
      header={
        <>
          <LargeTitle title={t("common.tabs.approvals")} />
          {viewSwitch}
        </>
      }
      empty={
        <EmptyState
          icon="time-outline"
          title={t("approvals.empty.historyTitle")}
          message={t("approvals.empty.historyMessage")}
        />
      }
    />
  );
}
