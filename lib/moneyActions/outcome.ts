import type { Api } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { getServerTime } from "@/lib/api/serverClock";
import { fetchPath } from "@/lib/api/useApiQuery";

import type { PendingAction } from "./pendingActions";

export const OUTCOME_POLL_MILLISECONDS = 5000;
/** Exceeds the server's two database timeouts plus the client's timeout for the read of the outcome. */
const MAX_TRANSIT_MILLISECONDS = 60_000;

type Outcome = "executed" | "not_executed" | "unknown";

/** Reads the action's subject. An unexecuted one proves nothing while the request can still commit. */
export async function fetchOutcome(api: Api, { subject, sentAt }: PendingAction): Promise<Outcome> {
  try {
    const params = { path: { id: subject.id } };
    const { status } = await fetchPath<{ status: string }>(api, subject.path, params);
    if (!subject.unexecutedStatuses.includes(status)) return "executed";
  } catch (error) {
    // The server deletes a subject that was never executed.
    if (!hasErrorCode(error, "not_found")) return "unknown";
  }
  return getServerTime() - sentAt > MAX_TRANSIT_MILLISECONDS ? "not_executed" : "unknown";
}
