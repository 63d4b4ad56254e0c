import { Hono } from "hono";

import type { Account } from "@/lib/api/types";

import { respondWithPage } from "./responses";
import type { BankState } from "./state";

export function createAccountsRoutes(state: BankState) {
  return new Hono().get("/accounts", () => respondWithPage<Account>(state.accounts));
}
