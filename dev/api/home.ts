import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";

import { respondWith, respondWithPage } from "./responses";

export function createHomeRoutes() {
  return new Hono()
    .get("/transactions", () => respondWithPage<Schemas["ActivityLine"]>([]))
    .get("/upcoming-payments", () =>
      respondWith<Schemas["UpcomingPaymentsResponse"]>({
        items: [],
        nextCursor: null,
        accounts: [],
      }),
    );
}
