import { Hono } from "hono";

export function createFinancingRoutes() {
  return new Hono();
}
