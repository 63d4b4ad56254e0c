import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import type { Approval } from "@/lib/approvals/queries";

export function DecisionButtons({ approvals }: { approvals: Approval[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvalIds = approvals.map((approval) => approval.id);
  return (
    <ButtonRow>
      <MoneyButton
        fill
        variant="danger"
        label={t("approvals.reject")}
        disabled={approvals.length === 0}
        onPress={() => navigation.navigate("ApprovalReject", { approvalIds })}
      />
      <MoneyButton
        fill
        label={t("approvals.approve")}
        disabled={!approvals.some((approval) => approval.hasSufficientFunds && !approval.obstacle)}
        onPress={() => navigation.navigate("ApprovalCode", { approvalIds, decision: "approve" })}
      />
    </ButtonRow>
  );
}
