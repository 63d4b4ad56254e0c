import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { CompanyUser } from "@/lib/company/users";

import { respondWith, respondWithPage } from "./responses";
import { buildChallenge } from "./state";

export function buildCompanyUser(overrides: Partial<CompanyUser> = {}): CompanyUser {
  return {
    id: "maker",
    nationalId: "19090909018",
    name: "Can Öztürk",
    phone: "5330000021",
    role: "maker",
    isActive: true,
    hasTemporaryPassword: false,
    canEdit: true,
    permissions: [
      {
        accountId: "try-account",
        canInitiate: true,
        canApprove: false,
        perTxLimit: "10000.00",
        dailyLimit: null,
      },
    ],
    createdAt: "2026-01-05T07:00:00Z",
    ...overrides,
  };
}

export function createCompanyRoutes() {
  let user = buildCompanyUser();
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
    .get("/company/activity", () =>
      respondWithPage<Schemas["ActivityResponse"]>([
        {
          id: "event",
          action: "approval.approved",
          actorName: "Murat Demir",
          amount: "15000.00",
          currency: "TRY",
          counterparty: "Ege Ambalaj Ltd. Şti.",
          createdAt: "2027-02-01T07:00:00Z",
        },
      ]),
    );
}
