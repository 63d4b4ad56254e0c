import { Hono } from "hono";

export function createQrRoutes() {
  return new Hono();
}
