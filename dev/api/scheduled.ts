import { Hono } from "hono";

export function createScheduledRoutes() {
  return new Hono();
}
