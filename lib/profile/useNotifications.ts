import { CommonActions } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { getData } from "@/lib/api/client";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { type Destination, navigationRef } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import { useApi, useDevice } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";
import { useAppStateListener } from "@/lib/session/useAppStateListener";

import { findDestination } from "./notificationTargets";

const POLL_INTERVAL_MILLISECONDS = 15_000;
const INBOX: Destination = { name: "Notifications", params: undefined };

export function useUnreadCount(): number {
  // `useInboxAlerts` does the fetching.
  const { data } = useApiQuery("/notifications/unread", {}, { revalidateOnMount: false });
  return data?.unreadCount ?? 0;
}

export function useMarkRead() {
  const api = useApi();
  const refreshCustomerData = useRefreshCustomerData();
  return async (id: string) => {
    const params = { path: { id } };
    const notification = await getData(api.POST("/notifications/{id}/read", { params }));
    refreshCustomerData();
    return notification;
  };
}

/** Gives the server this phone's push token, at each sign-in and reconnection. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  const reportError = useErrorReporter();
  const isOffline = useIsOffline();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    if (isOffline || isSettled) return;
    notifications
      .requestPushDevice()
      .then((body) => body && api.PUT("/notifications/device", { body }))
      .then(() => setIsSettled(true), reportError);
  }, [api, notifications, isOffline, isSettled, reportError]);
}

/** Polls the inbox and raises what arrives while the app is open. Pushes announced the rest. */
export function useInboxAlerts(): void {
  const { notifications } = useDevice();
  const reportError = useErrorReporter();
  const refreshCustomerData = useRefreshCustomerData();
  const announcedUntil = useRef(getServerTime());
  useAppStateListener((state) => {
    if (state === "active") announcedUntil.current = getServerTime();
  });

  function raiseNewItems({ newestItems }: Schemas["UnreadNotificationsResponse"]) {
    const items = newestItems.filter((item) => Date.parse(item.createdAt) > announcedUntil.current);
    if (items.length === 0) return;
    announcedUntil.current = Math.max(...items.map((item) => Date.parse(item.createdAt)));
    for (const { id, title } of items.reverse()) {
      notifications.showNotification({ notificationId: id, title }).catch(reportError);
    }
    // Whatever the item announces has changed a balance or a list.
    refreshCustomerData();
  }

  useApiQuery(
    "/notifications/unread",
    {},
    { refreshInterval: POLL_INTERVAL_MILLISECONDS, onSuccess: raiseNewItems },
  );
}

/** Opens what a tapped notification is about, as soon as a user is signed in and unlocked. */
export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const markRead = useMarkRead();
  const [tap, setTap] = useState<{ notificationId: string }>();
  const handledTap = useRef<typeof tap>(undefined);
  const canOpen = useSessionStore(
    ({ session, isLocked }) => session?.user.mustChangePassword === false && !isLocked,
  );

  useEffect(
    () => notifications.subscribeToTaps((notificationId) => setTap({ notificationId })),
    [notifications],
  );

  useEffect(() => {
    if (!tap || tap === handledTap.current) return;
    if (tap.notificationId.startsWith("onboarding-")) {
      handledTap.current = tap;
      if (!useSessionStore.getState().session)
        navigateTo({ name: "Onboarding", params: undefined });
    } else if (canOpen) {
      handledTap.current = tap;
      void markRead(tap.notificationId)
        .then((notification) =>
          findDestination(notification, useSessionStore.getState().session?.user),
        )
        // Offline, or the item is another user's.
        .catch(() => undefined)
        .then((destination) => navigateTo(destination ?? INBOX));
    }
  });
}

function navigateTo({ name, params }: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}
