import { CommonActions } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { type Destination, navigationRef } from "@/lib/navigation";
import { useDevice } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

import { findDestination } from "./notificationTargets";
import { useMarkRead } from "./useNotifications";

const INBOX: Destination = { name: "Notifications", params: undefined };

/** Opens the target of a tapped notification, as soon as a user is signed in and unlocked. */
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
        // Falls back to the inbox when offline or when the notification belongs to another user.
        .catch(() => undefined)
        .then((destination) => navigateTo(destination ?? INBOX));
    }
  });
}

function navigateTo({ name, params }: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}
