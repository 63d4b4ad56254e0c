import { type Api, getData } from "@/lib/api/client";
import { ApiError, hasErrorCode, NotExecutedError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

import type { PendingAction } from "./pendingActions";

export const OUTCOME_POLL_MILLISECONDS = 5000;
/** The server checks the key before it answers with these, so they prove that nothing changed. */
const FINAL_REFUSAL_STATUSES = [404, 409, 410, 413, 422, 423];

/** Returns undefined while the server cannot be reached. */
export function fetchOutcome(
  api: Api,
  { idempotencyKey, sentAt }: PendingAction,
): Promise<Schemas["OutcomeResponse"] | undefined> {
  const params = { header: { "Idempotency-Key": idempotencyKey } };
  const body = { sentAt: new Date(sentAt).toISOString() };
  return getData(api.POST("/outcomes", { params, body })).catch(() => undefined);
}

/** A 401, 403 or 429 is not final: it can answer the phone's own retry of an executed request. */
export function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && FINAL_REFUSAL_STATUSES.includes(error.problem.status);
}

/** Returns the error to show for a request that failed with `error` and was not executed. */
export function getNotExecutedError(error: unknown): Error {
  const hasCause =
    error instanceof ApiError && !hasErrorCode(error, "service_unavailable", "internal_error");
  return hasCause ? error : new NotExecutedError("The request was not executed");
}
