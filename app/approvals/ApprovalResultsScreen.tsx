import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { ApprovalRow } from "@/components/approvals/ApprovalRow";
import { ApiError } from "@/lib/api/errors";
import { getKindLabel } from "@/lib/approvals/kinds";
import { useApprovalBatch } from "@/lib/approvals/queries";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

function getSuccessScope(doneCount: number, itemCount: number) {
  if (doneCount === 0) return "none";
  return doneCount === itemCount ? "all" : "some";
}

export function ApprovalResultsScreen({ navigation, route }: ScreenProps<"ApprovalResults">) {
  const { t } = useTranslation();
  const { approvalIds, decision, problems } = route.params;
  const query = useApprovalBatch(approvalIds);
  const failedCount = Object.keys(problems).length;
  const itemCount = approvalIds.length;
  const doneCount = itemCount - failedCount;

  return (
    <Screen
      queries={[query]}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <ResultHeader
        icon={failedCount > 0 ? "alert" : "checkmark"}
        tone={failedCount > 0 ? "warning" : "positive"}
        title={t(`approvals.results.${getSuccessScope(doneCount, itemCount)}.${decision}`, {
          doneCount,
          itemCount,
        })}
        message={failedCount > 0 ? t("approvals.results.someFailed") : undefined}
      />
      <QueryView query={query}>
        {(approvals) => (
          <ListCard>
            {approvals.map((approval) => {
              const problem = problems[approval.id];
              const subtitle = problem
                ? getErrorMessage(new ApiError(problem))
                : getKindLabel(approval, t);
              return <ApprovalRow key={approval.id} approval={approval} subtitle={subtitle} />;
            })}
          </ListCard>
        )}
      </QueryView>
    </Screen>
  );
}
