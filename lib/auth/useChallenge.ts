import { useEffect, useEffectEvent, useState } from "react";

import { hasErrorCode } from "@/lib/api/errors";
import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useSessionStore } from "@/lib/session/store";

/** A password reset's challenge has no `maskedPhone` or `signingText`, so they are optional. */
export type Challenge = Schemas["PasswordResetChallengeResponse"] &
  Partial<Schemas["ChallengeResponse"]>;

type RequestChallenge = () => Promise<Challenge>;

// Caches the latest SMS challenge per subject, so that reopening the step sends no second SMS.
const challengeCache = new Map<string, { challenge: Challenge; isTried: boolean }>();

useSessionStore.subscribe(({ session }) => {
  if (!session) challengeCache.clear();
});

export function markChallengeAsTried(subjectKey: string): void {
  const cacheEntry = challengeCache.get(subjectKey);
  if (cacheEntry) cacheEntry.isTried = true;
}

export function hasChallengeExpired(challenge: Challenge): boolean {
  return Date.parse(challenge.expiresAt) <= getServerTime();
}

/** Requests a challenge. On `rate_limited`, returns the cached one unless it has expired. */
export async function requestOrReuseChallenge(
  subjectKey: string,
  requestChallenge: RequestChallenge,
) {
  const challenge = await requestChallenge().catch((error: unknown) => {
    const previous = challengeCache.get(subjectKey)?.challenge;
    if (hasErrorCode(error, "rate_limited") && previous && !hasChallengeExpired(previous)) {
      return previous;
    }
    throw error;
  });
  return cacheChallenge(subjectKey, challenge);
}

export function cacheChallenge(subjectKey: string, challenge: Challenge): Challenge {
  if (challenge.signingText) challengeCache.delete(subjectKey);
  else challengeCache.set(subjectKey, { challenge, isTried: false });
  return challenge;
}

function findUntriedChallenge(subjectKey: string): Challenge | undefined {
  const { challenge, isTried } = challengeCache.get(subjectKey) ?? {};
  return challenge && !isTried && !hasChallengeExpired(challenge) ? challenge : undefined;
}

/** Requests a challenge on mount, unless `subjectKey` has an unexpired, untried one cached. */
export function useChallenge(subjectKey: string, requestChallenge: RequestChallenge) {
  const [challenge, setChallenge] = useState(() => findUntriedChallenge(subjectKey));

  async function renewChallenge(): Promise<Challenge> {
    const renewed = challenge
      ? cacheChallenge(subjectKey, await requestChallenge())
      : await requestOrReuseChallenge(subjectKey, requestChallenge);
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
