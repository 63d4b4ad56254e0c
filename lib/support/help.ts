import { hasErrorCode } from "@/lib/api/errors";
import { navigationRef } from "@/lib/navigation";

/** The error codes whose message tells the customer to contact the bank. */
export const HELP_ERROR_CODES = [
  "access_blocked",
  "access_closed",
  "application_already_open",
  "limit_exceeded",
  "no_eligible_approver",
  "self_edit",
] as const;

export function isHelpError(error: unknown): boolean {
  return hasErrorCode(error, ...HELP_ERROR_CODES);
}

export function showHelp(): void {
  navigationRef.navigate("Help");
}
