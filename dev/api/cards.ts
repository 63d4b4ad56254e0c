import { Hono } from "hono";

export function createCardsRoutes() {
  return new Hono();
}
