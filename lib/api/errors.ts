import type { Schemas } from "./types";

/** The server responded with an error status. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(readonly problem: Schemas["Problem"]) {
    super(`Request failed with status=${problem.status}, errorCode=${problem.errorCode}`);
  }
}

/** No response arrived, so the request may or may not have been executed. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/**
 * No response arrived, and the server confirmed that the request was not executed. It can be
 * retried.
 */
export class NotExecutedError extends Error {
  override name = "NotExecutedError";
}

/** The response belongs to a session that has since ended, and is discarded. */
export class SessionChangedError extends Error {
  override name = "SessionChangedError";
}

export function hasErrorCode(error: unknown, ...codes: Schemas["ErrorCode"][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.problem.errorCode);
}

/** True for a 4xx response, which repeating the same request would not change. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.problem.status < 500;
}

/** Returns the first field name in the `fieldErrors` of an `ApiError`. */
export function getErrorField(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem.fieldErrors?.[0]?.field : undefined;
}
