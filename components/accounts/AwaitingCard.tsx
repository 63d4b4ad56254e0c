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

const MAX_ROW_COUNT = 3;

/** Leads a company's Home. It is absent while nothing waits. */
export function AwaitingCard() {
  return useCapability("approve") ? <AwaitingDecisions /> : <WaitingTransfers />;
}

function AwaitingDecisions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBalance } = useFormat();
  const approvals = usePendingApprovals().data?.filter(({ obstacle }) => obstacle === null) ?? [];
  const changes = usePendingChanges().data?.filter(({ canDecide }) => canDecide) ?? [];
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
        tone="warning"
        title={getChangeTitle(change, t)}
        subtitle={t("company.changes.waitsForYou", { name: change.requesterName })}
        onPress={() => navigation.navigate("CompanyChange", { changeId: change.id })}
      />
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <ListCard
      title={t("accounts.home.awaitingYou")}
      onSeeAll={() => navigation.navigate("Tabs", { screen: "ApprovalsTab" })}
    >
      {rows.slice(0, MAX_ROW_COUNT)}
    </ListCard>
  );
}

function WaitingTransfers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = { group: "waiting", limit: MAX_ROW_COUNT } as const;
  const transfers = useApiQuery("/transfers", { query }).data?.items ?? [];
  if (transfers.length === 0) return null;
  return (
    <ListCard
      title={t("accounts.home.waitingTransfers")}
      onSeeAll={() => navigation.navigate("TransferHistory")}
    >
      {transfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} showsDay />
      ))}
    </ListCard>
  );
}
