import { Hono } from "hono";

export function createProfileRoutes() {
  return new Hono();
}
