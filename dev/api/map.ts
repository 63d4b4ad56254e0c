import { Hono } from "hono";

export function createMapRoutes() {
  return new Hono();
}
