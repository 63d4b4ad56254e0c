import { Hono } from "hono";

import type { Account, Schemas } from "@/lib/api/types";

import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { type BankState, buildAccount } from "./state";

type StatementLine = Schemas["StatementLine"];

const DEFAULT_PAGE_SIZE = 50;
const statements = new WeakMap<BankState, StatementLine[]>();

export function buildStatementLine(overrides: Partial<StatementLine> = {}): StatementLine {
  return {
    id: "1",
    accountId: "try-account",
    date: "2027-01-08T06:32:00Z",
    amount: "-70.00",
    balanceAfter: "430.00",
    kind: "fast",
    counterparty: "Mehmet Işık",
    description: "Aidat",
    subjectType: "transfer",
    subjectId: "transfer",
    category: null,
    ...overrides,
  };
}

/** Sets the statement. `lines` must have descending numeric IDs, which are the cursors. */
export function setStatement(state: BankState, lines: StatementLine[]): void {
  statements.set(state, lines);
}

export function createAccountsRoutes(state: BankState) {
  const listLines = () => statements.get(state) ?? [buildStatementLine()];
  const listAccounts = (status: Account["status"]) =>
    respondWithPage<Account>(state.accounts.filter((account) => account.status === status));

  function updateAccount(id: string, values: Partial<Account>) {
    const account = state.accounts.find((item) => item.id === id);
    if (!account) return respondWithProblem(404, "not_found");
    const detail = {
      ...Object.assign(account, values),
      branchId: "branch",
      branchName: "Kadıköy Şubesi",
    };
    return respondWith<Schemas["AccountDetailResponse"]>(detail);
  }

  return new Hono()
    .get("/accounts", () => listAccounts("open"))
    .get("/closed-accounts", () => listAccounts("closed"))
    .post("/accounts", async ({ req }) => {
      const { currency } = await req.json<Schemas["AccountOpenRequest"]>();
      const id = `${currency.toLowerCase()}-account-${state.accounts.length}`;
      const account = buildAccount({ id, currency, balance: "0.00", available: "0.00" });
      state.accounts.push(account);
      return respondWith<Account>(account);
    })
    .get("/accounts/:id", ({ req }) => updateAccount(req.param("id"), {}))
    .patch("/accounts/:id", async ({ req }) => updateAccount(req.param("id"), await req.json()))
    .post("/accounts/:id/close", ({ req }) => updateAccount(req.param("id"), { status: "closed" }))
    .get("/accounts/:id/holds", () => respondWithPage<Schemas["HoldResponse"]>([]))
    .get("/accounts/:id/statements", ({ req }) => {
      const { cursor = Infinity, limit = DEFAULT_PAGE_SIZE } = req.query();
      const remaining = listLines().filter((line) => Number(line.id) < Number(cursor));
      const items = remaining.slice(0, Number(limit));
      const nextCursor = (remaining.length > items.length && items.at(-1)?.id) || null;
      return respondWith<Schemas["Page_StatementLine_"]>({ items, nextCursor });
    })
    .get("/accounts/:id/statements/:lineId", ({ req }) => {
      const line = listLines().find((item) => item.id === req.param("lineId"));
      return line ? respondWith<StatementLine>(line) : respondWithProblem(404, "not_found");
    })
    .get("/accounts/:id/statement-summary", () =>
      respondWith<Schemas["StatementSummaryResponse"]>({
        openingBalance: "500.00",
        closingBalance: "430.00",
        lineCount: listLines().length,
        cursor: String(Number.MAX_SAFE_INTEGER),
      }),
    )
    .get("/assets", () =>
      respondWith<Schemas["AssetsResponse"]>({
        total: "486120.45",
        undeliveredGoldGrams: "0.00",
        unpricedCurrencies: [],
        accounts: [],
        history: [
          { date: "2027-01-09", total: "480000.00" },
          { date: "2027-01-10", total: "486120.45" },
        ],
      }),
    );
}
