import { Hono } from "hono";

export function createZakatRoutes() {
  return new Hono();
}
