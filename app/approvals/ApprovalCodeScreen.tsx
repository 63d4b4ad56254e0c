import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ApprovalQuote } from "@/components/approvals/ApprovalQuote";
import { DecisionSummary } from "@/components/approvals/DecisionSummary";
import { type Approval, useApprovalBatch } from "@/lib/approvals/queries";
import { sumByCurrency } from "@/lib/approvals/totals";
import { useApprovalQuote } from "@/lib/approvals/useApprovalQuote";
import {
  type DecisionInput,
  useBatchDecision,
  useSingleDecision,
} from "@/lib/approvals/useDecisionAction";
import type { ReviewedValues } from "@/lib/auth/signingText";

interface DecisionProps {
  approval: Approval;
  input: DecisionInput;
}

export function ApprovalCodeScreen({ route }: ScreenProps<"ApprovalCode">) {
  const { approvalIds, ...input } = route.params;
  const query = useApprovalBatch(approvalIds);
  // Keeps the first response, because a decision refetches the approvals and a changed value could
  // unmount the step that is submitting.
  const [approvals, setApprovals] = useState<Approval[]>();
  if (!approvals && query.data) setApprovals(query.data);

  const [approval] = approvals ?? [];
  if (!approvals || !approval) {
    return (
      <Screen queries={[query]}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (approvals.length > 1) return <BatchDecision approvals={approvals} input={input} />;
  const needsQuote = approval.trade && approval.isLastApproval && input.decision === "approve";
  const Decision = needsQuote ? TradeDecision : SingleDecision;
  return <Decision approval={approval} input={input} />;
}

function SingleDecision({ approval, input }: DecisionProps) {
  const request = useSingleDecision(approval.id, input);
  return <CodeStep approvals={[approval]} input={input} {...request} />;
}

function TradeDecision({ approval, input }: DecisionProps) {
  const pricing = useApprovalQuote(approval.id);
  const request = useSingleDecision(approval.id, { ...input, quoteId: pricing.quote?.quoteId });
  return (
    <CodeStep approvals={[approval]} input={input} {...request}>
      <ApprovalQuote {...pricing} />
    </CodeStep>
  );
}

function BatchDecision({ approvals, input }: { approvals: Approval[]; input: DecisionInput }) {
  const request = useBatchDecision(
    approvals.map(({ id }) => id),
    input,
  );
  return <CodeStep approvals={approvals} input={input} {...request} />;
}

interface CodeStepProps extends PropsWithChildren, ReturnType<typeof useSingleDecision> {
  approvals: Approval[];
  input: DecisionInput;
}

function CodeStep({ approvals, input, action, requestChallenge, children }: CodeStepProps) {
  const { t } = useTranslation();
  const { decision, reason } = input;
  const approvalIds = approvals.map(({ id }) => id);
  const isSigningOnly = decision === "approve" && !approvals.every((item) => item.isLastApproval);
  return (
    <MoneyCodeStep
      action={action}
      subjectKey={[decision, ...approvalIds].join()}
      requestChallenge={requestChallenge}
      reviewed={getReviewedValues(approvals)}
    >
      {children ?? (
        <Banner
          tone={decision === "approve" ? "primary" : "warning"}
          message={t(`approvals.codeNotices.${isSigningOnly ? "sign" : decision}`, {
            reason,
            count: approvalIds.length,
          })}
        />
      )}
      <DecisionSummary approvalIds={approvalIds} />
    </MoneyCodeStep>
  );
}

function getReviewedValues(approvals: Approval[]): ReviewedValues {
  const [first] = approvals;
  if (!first || approvals.length > 1) return sumByCurrency(approvals)[0] ?? {};
  const { amount, currency, counterparty: recipient, trade } = first;
  return trade?.isToAmountFixed
    ? { amount: trade.toAmount, currency: trade.toCurrency, recipient }
    : { amount, currency, recipient };
}
