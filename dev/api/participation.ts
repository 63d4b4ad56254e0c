import { Hono } from "hono";

export function createParticipationRoutes() {
  return new Hono();
}
