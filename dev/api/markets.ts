import { Hono } from "hono";

export function createMarketsRoutes() {
  return new Hono();
}
