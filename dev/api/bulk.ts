import { Hono } from "hono";

import { respondWithPage } from "./responses";

import type { Schemas } from "@/lib/api/types";

export function createBulkRoutes() {
  return new Hono().get("/bulk-payments", () => respondWithPage<Schemas["BulkPaymentSummary"]>([]));
}
