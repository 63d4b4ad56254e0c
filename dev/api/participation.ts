import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";

import { respondWith, respondWithPage } from "./responses";
import { type BankState, buildAccount } from "./state";

type Participation = Schemas["ParticipationResponse"];
type Term = Schemas["ParticipationTermResponse"];

export const PARTICIPATION_ACCOUNT = buildAccount({
  id: "participation-account",
  iban: "TR250999000000104827300004",
  type: "participation",
  balance: "10200.00",
  available: "10200.00",
  canInitiate: false,
});

const PRODUCT: Schemas["ParticipationProductResponse"] = {
  currency: "TRY",
  termMonths: 1,
  minimumAmount: "250.00",
  sharingRatio: "0.85",
  withholdingRate: "0.175",
};

export function buildTerm(overrides: Partial<Term> = {}): Term {
  return {
    id: "term",
    status: "active",
    startDate: "2027-02-01",
    maturityDate: "2027-03-01",
    principal: "10200.00",
    sharingRatio: "0.85",
    withholdingRate: "0.175",
    openingUnitValue: "102.000000",
    units: "100.00000000",
    valuationDate: "2027-02-17",
    unitValue: "103.000000",
    claim: "10300.00",
    grossProfit: "100.00",
    withholding: "17.50",
    netProfit: "82.50",
    ...overrides,
  };
}

export function createParticipationRoutes(state: BankState) {
  const participation: Participation = {
    id: "participation",
    status: "open",
    accountId: PARTICIPATION_ACCOUNT.id,
    fromAccountId: "try-account",
    branchId: null,
    currency: "TRY",
    termMonths: 1,
    maturityInstruction: "renew_all",
    payoutAccountId: null,
    openingAmount: "10200.00",
    toAccountId: null,
    payoutAmount: null,
    estimate: null,
  };
  const updateParticipation = (values: Partial<Participation>) =>
    respondWith<Participation>(Object.assign(participation, values));

  return new Hono()
    .get("/participation-products", () => respondWithPage<typeof PRODUCT>([PRODUCT]))
    .get("/participation-maturities", () =>
      respondWithPage<Schemas["ParticipationMaturity"]>([
        { accountId: PARTICIPATION_ACCOUNT.id, maturityDate: "2027-03-01", daysToMaturity: 12 },
      ]),
    )
    .post("/participations/drafts", () => updateParticipation({ status: "draft" }))
    .post("/participations", () => {
      state.accounts.push({ ...PARTICIPATION_ACCOUNT });
      return updateParticipation({ status: "open" });
    })
    .get("/participations/:id", () => respondWith<Participation>(participation))
    .get("/accounts/:id/participation", () =>
      respondWith<Schemas["ParticipationDetailResponse"]>({
        ...participation,
        daysToMaturity: 12,
        currentTerm: buildTerm(),
        unitValues: [
          { date: "2027-02-01", value: "102.000000" },
          { date: "2027-02-17", value: "103.000000" },
        ],
      }),
    )
    .put("/accounts/:id/participation/instruction", async ({ req }) => {
      const { instruction, toAccountId = null } =
        await req.json<Schemas["MaturityInstructionRequest"]>();
      return updateParticipation({
        maturityInstruction: instruction,
        payoutAccountId: toAccountId,
      });
    })
    .get("/accounts/:id/participation/payouts", () => respondWithPage<Term>([]))
    .get("/accounts/:id/participation/withdrawal", () =>
      respondWith<Schemas["WithdrawalQuoteResponse"]>({
        principal: "10200.00",
        forfeitedProfit: "82.50",
        loss: "0.00",
        payoutAmount: "10200.00",
      }),
    )
    .post("/accounts/:id/participation/withdrawal", () =>
      updateParticipation({
        status: "withdrawn",
        toAccountId: "try-account",
        payoutAmount: "10200.00",
      }),
    );
}
