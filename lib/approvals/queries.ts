import { useEffect, useEffectEvent } from "react";

import { hasErrorCode } from "@/lib/api/errors";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import type { Schemas } from "@/lib/api/types";
import { type PagedQuery, useApiPages } from "@/lib/api/useApiPages";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useCapability } from "@/lib/policies/capabilities";

export type Approval = Schemas["ApprovalResponse"];
export type ApprovalDecision = Schemas["ApprovalDecision"];

/** The server refuses a larger batch. */
export const MAX_BATCH_SIZE = 50;
export const MAX_REASON_LENGTH = 200;
const COUNT_REFRESH_MILLISECONDS = 30_000;
const POLL_MILLISECONDS = 1000;

/** Polls while the approved transfer is in progress. */
export function useApproval(approvalId: string): Query<Approval> {
  return useApiQuery(
    "/approvals/{id}",
    { path: { id: approvalId } },
    {
      refreshInterval: (approval) => (approval?.transfer?.isAwaitingCore ? POLL_MILLISECONDS : 0),
      dedupingInterval: POLL_MILLISECONDS / 2,
    },
  );
}

export function useApprovalBatch(approvalIds: string[]): Query<Approval[]> {
  const query = useApiQuery("/approvals/batch", { query: { approvalIds } });
  return { ...query, data: query.data?.items };
}

/** Returns undefined if the count is zero or unknown, which hides the badge. */
export function usePendingApprovalCount(): number | undefined {
  const canApprove = useCapability("approve");
  const { data, error } = useApiQuery("/approvals/summary", canApprove ? {} : null, {
    refreshInterval: COUNT_REFRESH_MILLISECONDS,
  });
  useRefreshOnDenial(error);
  return data?.pendingCount || undefined;
}

/** Returns the pending approvals, and refetches them whenever the polled count changes. */
export function usePendingApprovals(): PagedQuery<Approval> {
  const query = useApiPages("/approvals", { query: { view: "pending" } });
  useRefreshOnDenial(query.error);
  const pendingCount = usePendingApprovalCount();
  const refreshLoadedList = useEffectEvent(() => {
    if (query.data) void query.refresh();
  });
  useEffect(() => refreshLoadedList(), [pendingCount]);
  return query;
}

/** Refetches the user after a 403, so that a lost approver role hides the Approvals tab. */
function useRefreshOnDenial(error: unknown): void {
  const refreshCustomerData = useRefreshCustomerData();
  const isDenied = hasErrorCode(error, "forbidden");
  useEffect(() => {
    if (isDenied) refreshCustomerData();
  }, [isDenied, refreshCustomerData]);
}
