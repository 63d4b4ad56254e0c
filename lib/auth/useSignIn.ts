import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { applySavedLanguage } from "@/lib/preferences";
import { useServices } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

import { deleteActivation, findActivation, saveActivation } from "./activations";
import { parseSigningText } from "./signingText";
import { type Challenge, requestOrReuseChallenge } from "./useChallenge";

/** The sign-in errors for which the app offers a password reset. */
export const RESET_ERROR_CODES = ["login_locked", "temporary_password_expired"] as const;
const READ_ONLY = { changesData: false };

interface SignInOptions {
  getCredentials: () => Omit<Schemas["LoginRequest"], "deviceId">;
  /** Must clear the password field, so that a second tap does not use another attempt. */
  onPasswordRejected: () => void;
  /** Called when the server has sent an SMS code, because this phone is not the active one. */
  onCodeSent: () => void;
}

/** Checks the password, then signs the challenge on an active phone or calls `onCodeSent`. */
export function useSignIn({ getCredentials, onPasswordRejected, onCodeSent }: SignInOptions) {
  const { api, device } = useServices();

  function getChallengeKey() {
    const { companyNo, identifier } = getCredentials();
    return `login/${companyNo}/${identifier}`;
  }

  function requestChallenge() {
    const credentials = getCredentials();
    const body = { ...credentials, deviceId: findActivation(credentials)?.deviceId };
    return getData(api.POST("/auth/login", { body })).catch((error: unknown) => {
      if (hasErrorCode(error, "invalid_credentials", ...RESET_ERROR_CODES)) onPasswordRejected();
      throw error;
    });
  }

  async function startSession(body: OtpProof, deviceId?: string) {
    const session = await getData(api.POST("/auth/otp", { body }));
    if (deviceId) await saveActivation(device, session.user, deviceId);
    applySavedLanguage(session.user.lang);
    useSessionStore.getState().startSession(session);
  }

  /** Signs only a text whose purpose is `login`, because the user does not review it first. */
  async function signChallenge(userId: string, { signingText, challengeId }: Challenge) {
    if (!signingText) return null;
    if (parseSigningText(signingText, challengeId)?.purpose !== "login") {
      throw new Error(`The signingText of challengeId=${challengeId} is not for a sign-in`);
    }
    return device.signingKeys.signText(userId, signingText);
  }

  const checkCode = useAction((proof: OtpProof) => startSession(proof), READ_ONLY);
  const checkPassword = useAction(async () => {
    const challenge = await requestOrReuseChallenge(getChallengeKey(), requestChallenge);
    const activation = findActivation(getCredentials());
    if (activation) {
      const signature = await signChallenge(activation.userId, challenge);
      const { challengeId } = challenge;
      if (signature) return startSession({ challengeId, signature }, activation.deviceId);
      // The server no longer lists this phone as active, or its signing key is missing.
      await deleteActivation(device, activation.userId);
    }
    checkCode.clearError();
    onCodeSent();
  }, READ_ONLY);

  return { checkPassword, checkCode, requestChallenge, getChallengeKey };
}
