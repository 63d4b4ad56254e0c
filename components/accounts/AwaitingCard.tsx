import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { TransferRow } from "@/components/transfers/TransferRow";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { usePendingApprovals } from "@/lib/approvals/queries";
import { getChangeTitle, usePendingChanges } from "@/lib/company/changes";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";

import { LoadError } from "./LoadError";

const MAX_ROW_COUNT = 3;

/**
 * Shows an approver the pending requests that they can decide, and other company users the
 * transfers that are not sent yet. Renders nothing if the list is empty.
 */
export function AwaitingCard() {
  return useCapability("approve") ? <AwaitingDecisions /> : <WaitingTransfers />;
}

function AwaitingDecisions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBalance } = useFormat();
  const approvalsQuery = usePendingApprovals();
  const changesQuery = usePendingChanges();
  const approvals = approvalsQuery.data?.filter(({ obstacle }) => obstacle === null) ?? [];
  const changes = changesQuery.data?.filter(({ canDecide }) => canDecide) ?? [];
  const failedQuery = [approvalsQuery, changesQuery].find(({ data, error }) => error && !data);
  const title = t("accounts.home.awaitingYou");
  const rows = [
    ...approvals.map((approval) => (
      <ListRow
        key={approval.id}
        icon="hourglass-outline"
        tone="warning"
        title={approval.counterparty}
        subtitle={`${t(`approvals.kinds.${approval.kind}`)} · ${approval.makerName}`}
        value={formatBalance(approval.amount, approval.currency)}
        onPress={() => navigation.navigate("ApprovalDetail", { approvalId: approval.id })}
      />
    )),
    ...changes.map((change) => (
      <ListRow
        key={change.id}
        icon="people-outline"
        tone="purple"
        title={getChangeTitle(change, t)}
        subtitle={t("company.changes.waitsForYou", { name: change.requesterName })}
        onPress={() => navigation.navigate("CompanyChange", { changeId: change.id })}
      />
    )),
  ];
  if (failedQuery) return <LoadError query={failedQuery} title={title} />;
  if (rows.length === 0) return null;
  return (
    <ListCard
      title={title}
      onSeeAll={() => navigation.navigate("Tabs", { screen: "ApprovalsTab" })}
    >
      {rows.slice(0, MAX_ROW_COUNT)}
    </ListCard>
  );
}

function WaitingTransfers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery("/transfers", { query: { group: "waiting", limit: MAX_ROW_COUNT } });
  const transfers = query.data?.items ?? [];
  const title = t("accounts.home.waitingTransfers");
  if (transfers.length === 0) return <LoadError query={query} title={title} />;
  return (
    <ListCard title={title} onSeeAll={() => navigation.navigate("TransferHistory")}>
      {transfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} showsDay />
      ))}
    </ListCard>
  );
}
