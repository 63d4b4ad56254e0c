import { type Api, getData } from "@/lib/api/client";
import { ApiError, hasErrorCode, NotExecutedError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

import type { PendingAction } from "./pendingActions";

export const OUTCOME_POLL_MILLISECONDS = 5000;
/**
 * The server checks the idempotency key before it returns these statuses, so they prove that the
 * request was not executed.
 */
const DEFINITIVE_ERROR_STATUSES = [404, 409, 410, 413, 422, 423];

/** Fetches the outcome of an action. Returns undefined if the request fails for any reason. */
export function fetchOutcome(
  api: Api,
  { idempotencyKey, sentAt }: PendingAction,
): Promise<Schemas["OutcomeResponse"] | undefined> {
  const params = { header: { "Idempotency-Key": idempotencyKey } };
  const body = { sentAt: new Date(sentAt).toISOString() };
  return getData(api.POST("/outcomes", { params, body })).catch(() => undefined);
}

/**
 * Returns true if `error` proves that the request was not executed. A 401, 403 or 429 does not: it
 * can be the response to the HTTP stack's automatic retry of an executed request.
 */
export function isDefinitiveClientError(error: unknown): boolean {
  return error instanceof ApiError && DEFINITIVE_ERROR_STATUSES.includes(error.problem.status);
}

/** Returns the error to show for a request that failed with `error` and was not executed. */
export function getNotExecutedError(error: unknown): Error {
  const hasCause =
    error instanceof ApiError && !hasErrorCode(error, "service_unavailable", "internal_error");
  return hasCause ? error : new NotExecutedError("The request was not executed");
}
