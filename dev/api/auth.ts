import { Hono } from "hono";

import type { OtpProof, Schemas, User } from "@/lib/api/types";

import { buildSigningChallenge } from "./devices";
import { respondWith, respondWithNothing, respondWithPage, respondWithProblem } from "./responses";
import { type BankState, buildChallenge, OTP_CODE, PASSWORD } from "./state";

export function createAuthRoutes(state: BankState) {
  return new Hono()
    .post("/auth/login", async ({ req }) => {
      const { password, deviceId } = await req.json<Schemas["LoginRequest"]>();
      if (password !== PASSWORD)
        return respondWithProblem(401, "invalid_credentials", { attemptsLeft: 2 });
      return respondWith<Schemas["ChallengeResponse"]>(
        deviceId ? buildSigningChallenge("login", "Mobil şube girişi") : buildChallenge(),
      );
    })
    .post("/auth/otp", async ({ req }) => {
      const { otpCode, signature } = await req.json<OtpProof>();
      if (!signature && otpCode !== OTP_CODE)
        return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      return respondWith<Schemas["SessionResponse"]>({
        token: "token",
        user: state.user,
        lastSignInAt: null,
        failedAttemptCount: 0,
      });
    })
    .get("/auth/user", () => respondWith<User>(state.user))
    .get("/auth/sign-ins", () => respondWithPage<Schemas["SignInEventResponse"]>([]))
    .post("/auth/password", () => {
      state.user = { ...state.user, mustChangePassword: false };
      return respondWithNothing();
    })
    .post("/auth/password/reset", () => {
      const { challengeId, expiresAt, resendAt } = buildChallenge();
      return respondWith<Schemas["PasswordResetChallengeResponse"]>({
        challengeId,
        expiresAt,
        resendAt,
      });
    })
    .post("/auth/password/reset/otp", () =>
      respondWith<Schemas["PasswordResetResponse"]>({
        resetToken: "reset",
        expiresAt: buildChallenge().expiresAt,
      }),
    )
    .post("/auth/password/reset/identity", respondWithNothing)
    .post("/auth/password/reset/completion", respondWithNothing)
    .post("/auth/session/renew", respondWithNothing)
    .post("/auth/logout", respondWithNothing);
}
