import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import type { Api } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getServerTime } from "@/lib/api/serverClock";
import { useUserId } from "@/lib/api/useApiQuery";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import {
  isSubjectExecuted,
  listPendingActions,
  type PendingAction,
  removePendingAction,
  watchedSubjectIds,
} from "./pendingActions";

const CHECK_INTERVAL_MILLISECONDS = 10_000;
/** A request that has not arrived after this long no longer will. */
const MAX_TRANSIT_MILLISECONDS = 60_000;

/** Resolves the actions that a restart, a sign-out or leaving their screen interrupted. */
export function usePendingActionRecovery(): void {
  const api = useApi();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const refreshCustomerData = useRefreshCustomerData();

  useEffect(() => {
    if (!userId || isOffline) return;
    const resolveAll = async () => {
      for (const action of await listPendingActions(userId)) {
        if (watchedSubjectIds.has(action.subject.id)) continue;
        // A failed check keeps the record for the next round.
        await resolveAction(api, action, refreshCustomerData).catch(() => undefined);
      }
    };
    void resolveAll();
    const timer = setInterval(resolveAll, CHECK_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [api, userId, isOffline, refreshCustomerData]);
}

async function resolveAction(api: Api, { subject, sentAt }: PendingAction, refresh: () => void) {
  const isExecuted = await isSubjectExecuted(api, subject).catch((error: unknown) => {
    // The server deletes a subject that was never executed.
    if (hasErrorCode(error, "not_found")) return false;
    throw error;
  });
  if (isExecuted) {
    const { name, params } = subject.resultScreen;
    navigationRef.dispatch(StackActions.push(name, params));
    refresh();
    await removePendingAction(subject);
  } else if (getServerTime() - sentAt > MAX_TRANSIT_MILLISECONDS) {
    showToast(i18n.t("common.outcome.earlierNotExecuted"), "info");
    await removePendingAction(subject);
  }
}
