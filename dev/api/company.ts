import { Hono } from "hono";

export function createCompanyRoutes() {
  return new Hono();
}
