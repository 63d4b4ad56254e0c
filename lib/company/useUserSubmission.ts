import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { type Api, getData } from "@/lib/api/client";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { rememberChallenge } from "@/lib/auth/useChallenge";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";

import type { CompanyUser } from "./users";

export type UserSubmission =
  | { userId?: undefined; body: Schemas["NewCompanyUser"] }
  | { userId: string; body: Schemas["CompanyUserChange"] };

/** A submission whose code has been sent. `key` is its idempotency key and its code's subject. */
export interface UserAttempt {
  key: string;
  submission: UserSubmission;
}

/** Adds or changes a user in two steps: `sending` checks the values, `saving` takes the code. */
export function useUserSubmission(onSaved: (user: CompanyUser) => void) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const [attempt, setAttempt] = useState<UserAttempt>();
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);

  const saving = useAction(async (current: UserAttempt, proof: OtpProof) => {
    const user = await saveUser(api, current, proof);
    primeQuery("/company/users/{id}", { path: { id: user.id } }, user);
    playResultHaptic("success");
    setAttempt(undefined);
    setIsAwaitingCode(false);
    onSaved(user);
  });

  const sending = useAction(
    async (submission: UserSubmission) => {
      // Unchanged values keep the code that was already sent for them.
      if (JSON.stringify(submission) !== JSON.stringify(attempt?.submission)) {
        const key = randomUUID();
        rememberChallenge(key, await requestUserChallenge(api, submission));
        setAttempt({ key, submission });
      }
      saving.clearError();
      setIsAwaitingCode(true);
    },
    { changesData: false },
  );

  return {
    sending,
    saving,
    attempt: isAwaitingCode ? attempt : undefined,
    leaveCodeStep: () => setIsAwaitingCode(false),
  };
}

export function requestUserChallenge(api: Api, { userId, body }: UserSubmission) {
  return getData(
    userId === undefined
      ? api.POST("/company/users/challenge", { body })
      : api.POST("/company/users/{id}/challenge", { params: { path: { id: userId } }, body }),
  );
}

function saveUser(api: Api, { key, submission: { userId, body } }: UserAttempt, proof: OtpProof) {
  return getData(
    userId === undefined
      ? api.POST("/company/users", {
          params: { header: { "Idempotency-Key": key } },
          body: { ...body, ...proof },
        })
      : api.PUT("/company/users/{id}", {
          params: { path: { id: userId } },
          body: { ...body, ...proof },
        }),
  );
}
