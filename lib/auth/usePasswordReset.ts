import { useState } from "react";

import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";

import { requestOrReuseChallenge } from "./useChallenge";

export type IdentityAnswer = Omit<Schemas["IdentityAnswerRequest"], "resetToken">;

const READ_ONLY = { changesData: false };

/** Holds the state of a password reset. Each action advances `step` when it succeeds. */
export function usePasswordReset(getIdentity: () => Schemas["Identity"]) {
  const api = useApi();
  const [step, setStep] = useState<"identity" | "code" | "question" | "password" | "done">(
    "identity",
  );
  const [resetToken, setResetToken] = useState("");

  const getChallengeKey = () => `password-reset/${JSON.stringify(getIdentity())}`;
  const requestChallenge = () => getData(api.POST("/auth/password/reset", { body: getIdentity() }));

  const sendCode = useAction(async () => {
    await requestOrReuseChallenge(getChallengeKey(), requestChallenge);
    setStep("code");
  }, READ_ONLY);

  const confirmCode = useAction(async (body: OtpProof) => {
    setResetToken((await getData(api.POST("/auth/password/reset/otp", { body }))).resetToken);
    setStep("question");
  }, READ_ONLY);

  const verifyIdentity = useAction(async (answer: IdentityAnswer) => {
    await api.POST("/auth/password/reset/identity", { body: { resetToken, ...answer } });
    setStep("password");
  }, READ_ONLY);

  const savePassword = useAction(async ({ newPassword }: { newPassword: string }) => {
    await api.POST("/auth/password/reset/completion", { body: { resetToken, newPassword } });
    playResultHaptic("success");
    setStep("done");
  }, READ_ONLY);

  function restart() {
    for (const action of [confirmCode, verifyIdentity, savePassword]) action.clearError();
    setStep("identity");
  }

  /** An error that ends this reset: it has expired or is locked. */
  const finalError = [verifyIdentity.error, savePassword.error].find((error) =>
    hasErrorCode(error, "password_reset_expired", "password_reset_locked"),
  );

  return {
    step,
    finalError,
    getChallengeKey,
    requestChallenge,
    sendCode,
    confirmCode,
    verifyIdentity,
    savePassword,
    restart,
  };
}
