import { StackActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ApprovalDetails } from "@/components/approvals/ApprovalDetails";
import { STATUS_APPEARANCES } from "@/components/approvals/ApprovalStatusBadge";
import { ApprovalTimeline } from "@/components/approvals/ApprovalTimeline";
import { DecisionButtons } from "@/components/approvals/DecisionButtons";
import { APPROVAL_KINDS } from "@/lib/approvals/kinds";
import { type Approval, useApproval } from "@/lib/approvals/queries";

export function ApprovalDetailScreen({ navigation, route }: ScreenProps<"ApprovalDetail">) {
  const { t } = useTranslation();
  const query = useApproval(route.params.approvalId);
  const { data } = query;
  const subjectScreen = data && APPROVAL_KINDS[data.kind].getSubjectScreen(data.subjectId);

  const isUndecided = data?.status === "pending" && data.obstacle !== "already_signed";
  const footer = isUndecided ? (
    <DecisionButtons approvals={[data]} />
  ) : (
    data && <Button label={t("common.done")} onPress={navigation.goBack} />
  );

  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(approval) => (
          <>
            <ResultHeader
              title={t(`approvals.headlines.${getHeadline(approval)}`)}
              {...STATUS_APPEARANCES[approval.status]}
            >
              <LargeAmount amount={approval.amount} currency={approval.currency} />
            </ResultHeader>
            {approval.obstacle && isUndecided && (
              <Banner tone="warning" message={t(`approvals.errors.${approval.obstacle}`)} />
            )}
            {approval.status === "pending" && !approval.hasSufficientFunds && (
              <Banner tone="warning" message={t("approvals.detail.noFunds")} />
            )}
            {/* While the user has to decide, the details precede the timeline. */}
            {!isUndecided && <ApprovalTimeline approval={approval} />}
            <ApprovalDetails approval={approval} />
            {isUndecided && <ApprovalTimeline approval={approval} />}
          </>
        )}
      </QueryView>
      {subjectScreen && (
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t("approvals.detail.showSubject")}
          onPress={() =>
            navigation.dispatch(StackActions.push(subjectScreen.name, subjectScreen.params))
          }
        />
      )}
    </Screen>
  );
}

function getHeadline({ status, obstacle }: Approval) {
  if (obstacle === null) return status;
  return obstacle === "already_signed" ? "signed" : "othersApproval";
}
