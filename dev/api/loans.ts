import { Hono } from "hono";

export function createLoansRoutes() {
  return new Hono();
}
