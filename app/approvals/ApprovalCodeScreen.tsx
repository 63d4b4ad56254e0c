import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { DecisionSummary } from "@/components/approvals/DecisionSummary";
import {
  type DecisionInput,
  useBatchDecision,
  useSingleDecision,
} from "@/lib/approvals/useDecisionAction";

interface DecisionProps {
  approvalIds: string[];
  input: DecisionInput;
}

export function ApprovalCodeScreen({ route }: ScreenProps<"ApprovalCode">) {
  const { approvalIds, ...input } = route.params;
  const [firstId] = approvalIds;
  return firstId && approvalIds.length === 1 ? (
    <SingleDecision approvalId={firstId} input={input} />
  ) : (
    <BatchDecision approvalIds={approvalIds} input={input} />
  );
}

function SingleDecision({ approvalId, input }: { approvalId: string; input: DecisionInput }) {
  const request = useSingleDecision(approvalId, input);
  return <CodeStep approvalIds={[approvalId]} input={input} {...request} />;
}

function BatchDecision({ approvalIds, input }: DecisionProps) {
  const request = useBatchDecision(approvalIds, input);
  return <CodeStep approvalIds={approvalIds} input={input} {...request} />;
}

function CodeStep({
  approvalIds,
  input: { decision, reason },
  action,
  requestChallenge,
}: DecisionProps & ReturnType<typeof useSingleDecision>) {
  const { t } = useTranslation();
  return (
    <MoneyCodeStep
      action={action}
      subjectKey={[decision, ...approvalIds].join()}
      requestChallenge={requestChallenge}
    >
      <Banner
        tone={decision === "approve" ? "primary" : "warning"}
        message={t(`approvals.codeNotices.${decision}`, { reason, count: approvalIds.length })}
      />
      <DecisionSummary approvalIds={approvalIds} />
    </MoneyCodeStep>
  );
}
