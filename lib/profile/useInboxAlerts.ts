import { useRef } from "react";

import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useDevice } from "@/lib/services";
import { useAppStateListener } from "@/lib/session/useAppStateListener";

const POLL_INTERVAL_MILLISECONDS = 15_000;

/** Polls the inbox and shows a local notification for each item that arrives while the app is open. */
export function useInboxAlerts(): void {
  const { notifications } = useDevice();
  const reportError = useErrorReporter();
  const refreshCustomerData = useRefreshCustomerData();
  const lastAlertTime = useRef(getServerTime());
  useAppStateListener((state) => {
    if (state === "active") lastAlertTime.current = getServerTime();
  });

  function showNewItems({ newestItems }: Schemas["UnreadNotificationsResponse"]) {
    const items = newestItems.filter((item) => Date.parse(item.createdAt) > lastAlertTime.current);
    if (items.length === 0) return;
    lastAlertTime.current = Math.max(...items.map((item) => Date.parse(item.createdAt)));
    for (const { id, title } of items.reverse()) {
      notifications.showNotification({ notificationId: id, title }).catch(reportError);
    }
    // A new item means that a balance or a list has changed.
    refreshCustomerData();
  }

  useApiQuery(
    "/notifications/unread",
    {},
    { refreshInterval: POLL_INTERVAL_MILLISECONDS, onSuccess: showNewItems },
  );
}
