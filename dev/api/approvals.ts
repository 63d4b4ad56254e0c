import { Hono } from "hono";

export function createApprovalsRoutes() {
  return new Hono();
}
