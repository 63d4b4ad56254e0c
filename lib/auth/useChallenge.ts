import { useEffect, useEffectEvent, useState } from "react";

import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useSessionStore } from "@/lib/session/store";

/** A password reset names no phone. */
export type Challenge = Schemas["PasswordResetChallengeResponse"] & { maskedPhone?: string };

// Codes that were sent and not tried yet, so that coming back to the step sends no second SMS.
const unusedChallenges = new Map<string, Challenge>();

useSessionStore.subscribe(({ session }) => {
  if (!session) unusedChallenges.clear();
});

export function rememberChallenge(subjectKey: string, challenge: Challenge): void {
  unusedChallenges.set(subjectKey, challenge);
}

export function forgetChallenge(subjectKey: string): void {
  unusedChallenges.delete(subjectKey);
}

function findLiveChallenge(subjectKey: string): Challenge | undefined {
  const challenge = unusedChallenges.get(subjectKey);
  return challenge && Date.parse(challenge.expiresAt) > getServerTime() ? challenge : undefined;
}

/** Requests a one-time code on mount, unless one for `subjectKey` is still live. */
export function useChallenge(subjectKey: string, requestChallenge: () => Promise<Challenge>) {
  const [challenge, setChallenge] = useState(() => findLiveChallenge(subjectKey));
  const sending = useAction(
    async () => {
      const sent = await requestChallenge();
      rememberChallenge(subjectKey, sent);
      setChallenge(sent);
    },
    { changesData: false },
  );

  const sendFirstCode = useEffectEvent(() => {
    if (!challenge) void sending.run();
  });
  useEffect(() => sendFirstCode(), []);

  return { challenge, sending };
}
