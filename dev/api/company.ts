import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { CompanyChange, SigningRule } from "@/lib/company/changes";
import type { UserPreview } from "@/lib/company/useUserPreview";
import type { CompanyUser } from "@/lib/company/users";

import { respondWith, respondWithPage } from "./responses";
import { buildChallenge } from "./state";

export function buildCompanyUser(overrides: Partial<CompanyUser> = {}): CompanyUser {
  return {
    id: "maker",
    version: 1,
    nationalId: "19090909018",
    name: "Can Öztürk",
    phone: "5330000021",
    role: "maker",
    isActive: true,
    hasTemporaryPassword: false,
    canEdit: true,
    canViewSalaries: false,
    permissions: [
      {
        accountId: "try-account",
        canInitiate: true,
        canApprove: false,
        perTxLimit: "10000.00",
        dailyLimit: null,
        approvalLimit: null,
      },
    ],
    addedByName: null,
    phoneSetByName: null,
    isConfirmed: true,
    sponsorNames: [],
    pendingChangeId: null,
    createdAt: "2026-01-05T07:00:00Z",
    ...overrides,
  };
}

export function buildUserPreview(overrides: Partial<UserPreview> = {}): UserPreview {
  return {
    waitReasons: [],
    approverNames: [],
    becomesUnconfirmed: false,
    waitingPayments: [],
    ...overrides,
  };
}

export function buildCompanyChange(overrides: Partial<CompanyChange> = {}): CompanyChange {
  return {
    id: "change",
    kind: "user",
    subjectId: "maker",
    status: "pending",
    user: { name: "Can Öztürk", nationalId: "19090909018", phone: "5330000021", isNew: false },
    differences: [
      {
        field: "transaction_limit",
        accountId: "try-account",
        currency: "TRY",
        before: "10000.00",
        after: "75000.00",
      },
    ],
    requesterName: "Ece Şahin",
    deciderName: null,
    approverNames: ["Zeynep Arslan"],
    canDecide: true,
    canCancel: false,
    rejectReason: null,
    createdAt: "2027-02-01T07:00:00Z",
    expiresAt: "2027-02-08T07:00:00Z",
    decidedAt: null,
    ...overrides,
  };
}

export function buildSigningRule(overrides: Partial<SigningRule> = {}): SigningRule {
  return {
    accountId: "try-account",
    dualApprovalThreshold: null,
    approverCount: 2,
    approverNames: [],
    pendingChangeId: null,
    ...overrides,
  };
}

export function createCompanyRoutes() {
  let user = buildCompanyUser();
  let change = buildCompanyChange();
  const sendChallenge = () => respondWith<Schemas["ChallengeResponse"]>(buildChallenge());
  return new Hono()
    .get("/company/users", () => respondWithPage<CompanyUser>([user]))
    .post("/company/users/challenge", sendChallenge)
    .post("/company/users", async ({ req }) => {
      const { name } = await req.json<Schemas["CompanyUserCreateRequest"]>();
      user = buildCompanyUser({ name, hasTemporaryPassword: true });
      return respondWith<CompanyUser>(user);
    })
    .get("/company/users/:id", () => respondWith<CompanyUser>(user))
    .post("/company/users/:id/challenge", sendChallenge)
    .put("/company/users/:id", async ({ req }) => {
      const { name, role, isActive } = await req.json<Schemas["CompanyUserUpdateRequest"]>();
      user = { ...user, name, role, isActive };
      return respondWith<CompanyUser>(user);
    })
    .post("/company/users/preview", () => respondWith<UserPreview>(buildUserPreview()))
    .get("/company/users/:id/changes", () => respondWithPage<CompanyChange>([change]))
    .get("/company/changes", () => respondWithPage<CompanyChange>([]))
    .get("/company/changes/:id", () => respondWith<CompanyChange>(change))
    .post("/company/changes/:id/challenge", sendChallenge)
    .post("/company/changes/:id/decision", async ({ req }) => {
      const { decision } = await req.json<Schemas["ChangeDecisionRequest"]>();
      const status = decision === "approve" ? "applied" : "rejected";
      change = { ...change, status, canDecide: false, deciderName: "Zeynep Arslan" };
      return respondWith<CompanyChange>(change);
    })
    .get("/company/signing-rules", () => respondWithPage<SigningRule>([buildSigningRule()]))
    .post("/company/signing-rules/:id/challenge", sendChallenge)
    .put("/company/signing-rules/:id", () => respondWith<SigningRule>(buildSigningRule()))
    .get("/company/activity/export", () => new Response('"Tarih";"Kullanıcı"\r\n'))
    .get("/company/activity", () =>
      respondWithPage<Schemas["ActivityResponse"]>([
        {
          id: "event",
          action: "approval.approved",
          actorName: "Murat Demir",
          amount: "15000.00",
          currency: "TRY",
          counterparty: "Ege Ambalaj Ltd. Şti.",
          changeId: null,
          differences: [],
          createdAt: "2027-02-01T07:00:00Z",
        },
      ]),
    );
}
