import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useRefreshCustomerData } from "@/lib/api/refresh";
import { usePrimeQuery, useUserId } from "@/lib/api/useApiQuery";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import { fetchOutcome, OUTCOME_POLL_MILLISECONDS } from "./outcome";
import {
  getResultDestination,
  listPendingActions,
  type PendingAction,
  removePendingAction,
  activeIdempotencyKeys,
} from "./pendingActions";

/** Resolves the actions that a restart, a sign-out or leaving their screen interrupted. */
export function usePendingActionRecovery(): void {
  const api = useApi();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const primeQuery = usePrimeQuery();
  const refreshCustomerData = useRefreshCustomerData();

  const resolveAction = useEffectEvent(async (action: PendingAction) => {
    const { subject } = action;
    const outcome = await fetchOutcome(api, action);
    if (!outcome) return;
    if (outcome.response) {
      // Clears the cached draft, which the result screen would otherwise show as not sent.
      if (subject.path && subject.id)
        primeQuery(subject.path, { path: { id: subject.id } }, undefined);
      const { name, params } = getResultDestination(subject, outcome.response);
      navigationRef.dispatch(StackActions.push(name, params));
      refreshCustomerData();
    } else if (outcome.status === "expired") {
      showToast(i18n.t("common.outcome.earlierExpired"), "info");
    } else {
      showToast(i18n.t("common.outcome.earlierNotExecuted"), "info");
    }
    await removePendingAction(action);
  });

  useEffect(() => {
    if (!userId || isOffline) return;
    let isResolving = false;
    const resolvePendingActions = async () => {
      // Polls must not overlap, or the result screen would open twice.
      if (isResolving) return;
      isResolving = true;
      try {
        for (const action of await listPendingActions(userId)) {
          if (!activeIdempotencyKeys.has(action.idempotencyKey)) await resolveAction(action);
        }
      } finally {
        isResolving = false;
      }
    };
    void resolvePendingActions();
    const timer = setInterval(resolvePendingActions, OUTCOME_POLL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [userId, isOffline]);
}
