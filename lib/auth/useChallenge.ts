import { useEffect, useEffectEvent, useState } from "react";

import { hasErrorCode } from "@/lib/api/errors";
import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useSessionStore } from "@/lib/session/store";

/** A password reset names no phone and is never signed. */
export type Challenge = Schemas["PasswordResetChallengeResponse"] &
  Partial<Schemas["ChallengeResponse"]>;

type RequestChallenge = () => Promise<Challenge>;

// The latest code of each subject, so that coming back to the step sends no second SMS.
const sentCodes = new Map<string, { challenge: Challenge; isTried: boolean }>();

useSessionStore.subscribe(({ session }) => {
  if (!session) sentCodes.clear();
});

export function markChallengeAsTried(subjectKey: string): void {
  const sentCode = sentCodes.get(subjectKey);
  if (sentCode) sentCode.isTried = true;
}

export function hasChallengeExpired(challenge: Challenge): boolean {
  return Date.parse(challenge.expiresAt) <= getServerTime();
}

/** Requests a challenge. While the server refuses a second SMS, returns the code already sent. */
export async function obtainChallenge(subjectKey: string, requestChallenge: RequestChallenge) {
  const challenge = await requestChallenge().catch((error: unknown) => {
    const previous = sentCodes.get(subjectKey)?.challenge;
    if (hasErrorCode(error, "rate_limited") && previous && !hasChallengeExpired(previous)) {
      return previous;
    }
    throw error;
  });
  return rememberChallenge(subjectKey, challenge);
}

export function rememberChallenge(subjectKey: string, challenge: Challenge): Challenge {
  if (challenge.signingText) sentCodes.delete(subjectKey);
  else sentCodes.set(subjectKey, { challenge, isTried: false });
  return challenge;
}

function findUntriedChallenge(subjectKey: string): Challenge | undefined {
  const { challenge, isTried } = sentCodes.get(subjectKey) ?? {};
  return challenge && !isTried && !hasChallengeExpired(challenge) ? challenge : undefined;
}

/** Requests a challenge on mount, unless a code for `subjectKey` is live and untried. */
export function useChallenge(subjectKey: string, requestChallenge: RequestChallenge) {
  const [challenge, setChallenge] = useState(() => findUntriedChallenge(subjectKey));

  async function renewChallenge(): Promise<Challenge> {
    const renewed = challenge
      ? rememberChallenge(subjectKey, await requestChallenge())
      : await obtainChallenge(subjectKey, requestChallenge);
    setChallenge(renewed);
    return renewed;
  }

  const sending = useAction(renewChallenge, { changesData: false });
  const sendFirstChallenge = useEffectEvent(() => {
    if (!challenge) void sending.run();
  });
  useEffect(() => sendFirstChallenge(), []);

  return { challenge, sending, renewChallenge };
}
