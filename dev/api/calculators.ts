import { Hono } from "hono";

export function createCalculatorsRoutes() {
  return new Hono();
}
