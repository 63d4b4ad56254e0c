import { hasErrorCode } from "@/lib/api/errors";
import { navigationRef } from "@/lib/navigation";

/** The errors whose text sends the customer to the bank. */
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
