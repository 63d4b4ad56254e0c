import { getData } from "@/lib/api/client";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

import type { ApprovalDecision } from "./queries";

export interface DecisionInput {
  decision: ApprovalDecision;
  reason?: string;
}

export function useSingleDecision(approvalId: string, input: DecisionInput & { quoteId?: string }) {
  const api = useApi();
  const path = { id: approvalId };

  const action = useSubjectAction(
    {
      path: "/approvals/{id}",
      id: approvalId,
      resultScreen: { name: "ApprovalDetail", params: { approvalId } },
    },
    (header, proof: OtpProof) =>
      getData(
        api.POST("/approvals/{id}/decision", {
          params: { header, path },
          body: { ...input, ...proof },
        }),
      ),
  );
  const body = { decision: input.decision };
  const requestChallenge = () =>
    getData(api.POST("/approvals/{id}/challenge", { params: { path }, body }));
  return { action, requestChallenge };
}

export function useBatchDecision(approvalIds: string[], input: DecisionInput) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { decision } = input;

  const action = useMoneyAction({
    subject: {
      resultScreen: { name: "ApprovalResults", params: { approvalIds, decision, problems: {} } },
    },
    send: (header, proof: OtpProof) =>
      getData(
        api.POST("/approvals/batch-decision", {
          params: { header },
          body: { approvalIds, ...input, ...proof },
        }),
      ),
    onSuccess: ({ results }) => {
      const problems: Record<string, Schemas["Problem"]> = {};
      for (const { approval, problem } of results) if (problem) problems[approval.id] = problem;
      const page = { items: results.map((result) => result.approval), nextCursor: null };
      primeQuery("/approvals/batch", { query: { approvalIds } }, page);
      showResult({ name: "ApprovalResults", params: { approvalIds, decision, problems } });
    },
  });
  const requestChallenge = () =>
    getData(api.POST("/approvals/batch-challenge", { body: { approvalIds, decision } }));
  return { action, requestChallenge };
}
