import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";
import { buildChallenge } from "./state";

type Device = Schemas["DeviceResponse"];
type Challenge = Schemas["ChallengeResponse"];

export const DEVICE_ID = "device";

export function buildSigningChallenge(purpose: string, action: string): Challenge {
  const challenge = buildChallenge();
  return { ...challenge, signingText: `Kervan ${purpose}\n${action}\n${challenge.challengeId}` };
}

export function createDevicesRoutes() {
  let devices: Device[] = [];

  return new Hono()
    .basePath("/devices")
    .get("/", () => respondWithPage<Device>(devices))
    .post("/challenge", () => respondWith<Challenge>(buildChallenge()))
    .post("/", async ({ req }) => {
      const { name } = await req.json<Schemas["DeviceActivationRequest"]>();
      const device = { id: DEVICE_ID, name, activatedAt: "2026-01-05T09:00:00Z", isCurrent: true };
      devices = [device];
      return respondWith<Device>(device);
    })
    .delete("/:id", () => {
      devices = [];
      return respondWithNothing();
    });
}
