import { Hono } from "hono";

export function createSavedRoutes() {
  return new Hono();
}
