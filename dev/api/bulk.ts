import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";

import { respondWithPage } from "./responses";

export function createBulkRoutes() {
  return new Hono().get("/bulk-payments", () => respondWithPage<Schemas["BulkPaymentSummary"]>([]));
}
