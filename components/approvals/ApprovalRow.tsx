import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/ListRow";
import type { Approval } from "@/lib/approvals/queries";
import { useFormat } from "@/lib/i18n/useFormat";

import { ApprovalStatusBadge } from "./ApprovalStatusBadge";

export function ApprovalRow({ approval, subtitle }: { approval: Approval; subtitle: string }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={approval.counterparty}
      subtitle={subtitle}
      value={formatMoney(approval.amount, approval.currency)}
      valueCaption={<ApprovalStatusBadge status={approval.status} />}
      onPress={() => navigation.navigate("ApprovalDetail", { approvalId: approval.id })}
    />
  );
}
