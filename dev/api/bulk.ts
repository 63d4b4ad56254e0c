import { Hono } from "hono";

export function createBulkRoutes() {
  return new Hono();
}
