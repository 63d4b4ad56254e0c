import type { Schemas } from "./types";

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(readonly problem: Schemas["Problem"]) {
    super(`Request failed with status=${problem.status}, errorCode=${problem.errorCode}`);
  }
}

/** No answer came, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/** The request got no answer and was not executed, so it can be sent again. */
export class NotExecutedError extends Error {
  override name = "NotExecutedError";
}

/** The answer belongs to a session that has since ended, and is discarded. */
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

/** Returns the request field that a refusal is about. */
export function getErrorField(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem.fieldErrors?.[0]?.field : undefined;
}
