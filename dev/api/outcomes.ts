import type { MiddlewareHandler } from "hono";

import type { Schemas } from "@/lib/api/types";

import { respondWith, respondWithProblem } from "./responses";

type Outcome = Schemas["OutcomeResponse"];

/**
 * Stores each successful response by idempotency key, and serves `POST /outcomes` from that store.
 */
export function createOutcomeMiddleware(): MiddlewareHandler {
  const outcomes = new Map<string, Outcome>();
  return async (context, next) => {
    const key = context.req.header("Idempotency-Key");
    if (key === undefined) return next();
    if (context.req.path === "/outcomes") {
      const outcome = outcomes.get(key) ?? { status: "not_executed", response: null };
      outcomes.set(key, outcome);
      return respondWith<Outcome>(outcome);
    }
    if (outcomes.get(key)?.status === "not_executed") {
      return respondWithProblem(409, "idempotency_key_closed");
    }
    await next();
    if (context.res.ok) {
      outcomes.set(key, { status: "executed", response: await context.res.clone().json() });
    }
  };
}
