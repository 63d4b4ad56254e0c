import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { adoptSavedLanguage } from "@/lib/preferences";
import { useServices } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

import { deleteActivation, findActivation, saveActivation } from "./activations";
import { parseSigningText } from "./signingText";
import { type Challenge, obtainChallenge } from "./useChallenge";

/** The refusals that only a new password ends. */
export const RESET_ERROR_CODES = ["login_locked", "temporary_password_expired"] as const;
const READ_ONLY = { changesData: false };

interface SignInOptions {
  getCredentials: () => Omit<Schemas["LoginRequest"], "deviceId">;
  /** Clears the field, because a second tap would use up another attempt. */
  onPasswordRefused: () => void;
  /** This phone is not the user's active one, so a code was sent. */
  onCodeSent: () => void;
}

/** Checks the password. The active phone then signs by itself, and any other asks for a code. */
export function useSignIn({ getCredentials, onPasswordRefused, onCodeSent }: SignInOptions) {
  const { api, device } = useServices();

  function getChallengeKey() {
    const { companyNo, identifier } = getCredentials();
    return `login/${companyNo}/${identifier}`;
  }

  function requestChallenge() {
    const credentials = getCredentials();
    const body = { ...credentials, deviceId: findActivation(credentials)?.deviceId };
    return getData(api.POST("/auth/login", { body })).catch((error: unknown) => {
      if (hasErrorCode(error, "invalid_credentials", ...RESET_ERROR_CODES)) onPasswordRefused();
      throw error;
    });
  }

  async function startSession(body: OtpProof, deviceId?: string) {
    const session = await getData(api.POST("/auth/otp", { body }));
    if (deviceId) await saveActivation(device, session.user, deviceId);
    adoptSavedLanguage(session.user.lang);
    useSessionStore.getState().startSession(session);
  }

  /** Nothing is shown before this signature, so the text must be a sign-in's. */
  async function signChallenge(userId: string, { signingText, challengeId }: Challenge) {
    if (!signingText) return null;
    if (parseSigningText(signingText, challengeId)?.purpose !== "login") {
      throw new Error(`The signingText of challengeId=${challengeId} is not for a sign-in`);
    }
    return device.signingKeys.signText(userId, signingText);
  }

  const checkCode = useAction((proof: OtpProof) => startSession(proof), READ_ONLY);
  const checkPassword = useAction(async () => {
    const challenge = await obtainChallenge(getChallengeKey(), requestChallenge);
    const activation = findActivation(getCredentials());
    if (activation) {
      const signature = await signChallenge(activation.userId, challenge);
      const { challengeId } = challenge;
      if (signature) return startSession({ challengeId, signature }, activation.deviceId);
      // The phone was removed or replaced, or has lost its key.
      await deleteActivation(device, activation.userId);
    }
    checkCode.clearError();
    onCodeSent();
  }, READ_ONLY);

  return { checkPassword, checkCode, requestChallenge, getChallengeKey };
}
