import { Hono } from "hono";

export function createOnboardingRoutes() {
  return new Hono();
}
