import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { type Api, getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { requestOrReuseChallenge } from "@/lib/auth/useChallenge";
import type { IdempotencyHeader } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";

import { fetchUserPreview, type UserPreview } from "./useUserPreview";

export type UserSubmission =
  | { userId?: undefined; body: Schemas["NewCompanyUser"] }
  | { userId: string; body: Schemas["CompanyUserChange"] };

/** A submission whose challenge has been sent. `key` is the challenge's subject key. */
export interface UserAttempt {
  key: string;
  submission: UserSubmission;
  preview: UserPreview;
}

export type SubmissionStep =
  | { name: "payments"; submission: UserSubmission; preview: UserPreview }
  | { name: "code"; attempt: UserAttempt }
  | { name: "stale" };

export type UserSubmissionFlow = ReturnType<typeof useUserSubmission>;

/**
 * Runs the steps of saving a company user: reviewing the payments that the change would stop, if
 * there are any, and then confirming with a one-time code.
 */
export function useUserSubmission() {
  const api = useApi();
  const [step, setStep] = useState<SubmissionStep>();
  const [lastAttempt, setLastAttempt] = useState<UserAttempt>();

  async function showCodeStep(submission: UserSubmission, preview: UserPreview) {
    // An unchanged submission reuses its challenge, so no second code is sent.
    const isUnchanged = JSON.stringify(submission) === JSON.stringify(lastAttempt?.submission);
    const key = lastAttempt && isUnchanged ? lastAttempt.key : randomUUID();
    try {
      if (!isUnchanged)
        await requestOrReuseChallenge(key, () => requestUserChallenge(api, submission));
    } catch (error) {
      if (!isStaleError(error)) throw error;
      return setStep({ name: "stale" });
    }
    const attempt = { key, submission, preview };
    setLastAttempt(attempt);
    setStep({ name: "code", attempt });
  }

  const reviewing = useAction(
    async (submission: UserSubmission) => {
      const preview = await fetchUserPreview(api, submission);
      if (preview.waitingPayments.length > 0) setStep({ name: "payments", submission, preview });
      else await showCodeStep(submission, preview);
    },
    { changesData: false },
  );
  const sending = useAction(showCodeStep, { changesData: false });

  return {
    step,
    reviewing,
    sending,
    leaveStep: () => setStep(undefined),
    showStaleStep: () => setStep({ name: "stale" }),
  };
}

export function isStaleError(error: unknown): boolean {
  return hasErrorCode(error, "company_user_changed");
}

export function requestUserChallenge(api: Api, { userId, body }: UserSubmission) {
  return getData(
    userId === undefined
      ? api.POST("/company/users/challenge", { body })
      : api.POST("/company/users/{id}/challenge", { params: { path: { id: userId } }, body }),
  );
}

export function saveUser(
  api: Api,
  { userId, body }: UserSubmission,
  header: IdempotencyHeader,
  proof: OtpProof,
) {
  return getData(
    userId === undefined
      ? api.POST("/company/users", { params: { header }, body: { ...body, ...proof } })
      : api.PUT("/company/users/{id}", {
          params: { header, path: { id: userId } },
          body: { ...body, ...proof },
        }),
  );
}
