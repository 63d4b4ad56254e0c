import { Hono } from "hono";

export function createGoldRoutes() {
  return new Hono();
}
