import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { Approval } from "@/lib/approvals/queries";

import { buildQuote } from "./markets";
import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { buildChallenge } from "./state";

export function buildApproval(overrides: Partial<Approval> = {}): Approval {
  return {
    id: "packaging",
    kind: "transfer",
    subjectId: "transfer",
    status: "pending",
    amount: "15000.00",
    fee: "16.76",
    currency: "TRY",
    counterparty: "Ege Ambalaj Ltd. Şti.",
    transfer: {
      type: "fast",
      status: "pending_approval",
      isAwaitingCore: false,
      correctedAt: null,
      toIban: "TR060006200000471006298814",
      fee: "16.76",
      purpose: "commercial",
      description: "",
    },
    trade: null,
    accountId: "try-account",
    availableBalance: "100000.00",
    hasSufficientFunds: true,
    makerId: "maker",
    makerName: "Can Öztürk",
    requiredApprovalCount: 1,
    signatures: [],
    obstacle: null,
    isLastApproval: true,
    approverName: null,
    rejectReason: null,
    createdAt: "2027-02-01T07:00:00Z",
    expiresAt: "2027-02-08T07:00:00Z",
    decidedAt: null,
    ...overrides,
  };
}

export function createApprovalsRoutes() {
  const approvals = [
    buildApproval(),
    buildApproval({ id: "yarn", amount: "20000.50", counterparty: "Çukurova İplik A.Ş." }),
  ];
  let quoteCount = 0;
  const listByIds = (ids: string[]) => approvals.filter((approval) => ids.includes(approval.id));
  const listPending = () => approvals.filter((approval) => approval.status === "pending");
  const sendChallenge = () => respondWith<Schemas["ChallengeResponse"]>(buildChallenge());
  const respondWithFirst = ([approval]: Approval[]) =>
    approval ? respondWith<Approval>(approval) : respondWithProblem(404, "not_found");

  function decideApprovals(ids: string[], { decision, reason }: Schemas["DecisionRequest"]) {
    for (const approval of listByIds(ids)) {
      approval.status = decision === "approve" ? "approved" : "rejected";
      approval.approverName = "Murat Demir";
      approval.rejectReason = reason ?? null;
    }
    return listByIds(ids);
  }

  return new Hono()
    .get("/approvals", ({ req }) =>
      respondWithPage<Approval>(
        req.query("view") === "history"
          ? approvals.filter((approval) => approval.status !== "pending")
          : listPending(),
      ),
    )
    .get("/approvals/summary", () =>
      respondWith<Schemas["ApprovalSummary"]>({ pendingCount: listPending().length }),
    )
    .get("/approvals/batch", ({ req }) =>
      respondWithPage<Approval>(listByIds(req.queries("approvalIds") ?? [])),
    )
    .post("/approvals/batch-challenge", sendChallenge)
    .post("/approvals/batch-decision", async ({ req }) => {
      const body = await req.json<Schemas["BatchDecisionRequest"]>();
      const decided = decideApprovals(body.approvalIds, body);
      const results = decided.map((approval) => ({ approval, problem: null }));
      return respondWith<Schemas["BatchDecisionResponse"]>({ results });
    })
    .get("/approvals/:id", ({ req }) => respondWithFirst(listByIds([req.param("id")])))
    .post("/approvals/:id/quote", () =>
      respondWith<Schemas["QuoteResponse"]>(buildQuote({ quoteId: `quote-${++quoteCount}` })),
    )
    .post("/approvals/:id/challenge", sendChallenge)
    .post("/approvals/:id/decision", async ({ req }) =>
      respondWithFirst(decideApprovals([req.param("id")], await req.json())),
    );
}
