import { useEffect } from "react";

import { navigationRef } from "@/lib/navigation";
import { useCaseTokenCleanup } from "@/lib/onboarding/useCaseTokenCleanup";
import { useInboxAlerts } from "@/lib/profile/useInboxAlerts";
import { usePushRegistration } from "@/lib/profile/usePushRegistration";
import { useUserSync } from "@/lib/profile/useUserSync";
import { recordUserInput } from "@/lib/session/activity";
import { useLockAfterBackground } from "@/lib/session/lock";
import { useSessionStore } from "@/lib/session/store";
import { useIdleTimer } from "@/lib/session/useIdleTimer";

import { IdleWarning } from "./IdleWarning";
import { LockScreen } from "./LockScreen";

/** Runs the idle timer, the lock and the background sync while a session exists. */
export function SessionGuard() {
  const isLocked = useSessionStore((state) => state.isLocked);
  const hasFullAccess = useSessionStore(({ session }) => !session?.user.mustChangePassword);
  const { warningSeconds, extendSession } = useIdleTimer();
  useLockAfterBackground();
  useCaseTokenCleanup();
  // Navigation counts as input: the tab bar and the native back button do not use `Touchable`.
  useEffect(() => navigationRef.addListener("state", recordUserInput), []);

  return (
    <>
      {hasFullAccess && <BackgroundSync />}
      {isLocked && <LockScreen />}
      {!isLocked && warningSeconds !== null && (
        <IdleWarning secondsLeft={warningSeconds} onStay={extendSession} />
      )}
    </>
  );
}

function BackgroundSync() {
  useUserSync();
  usePushRegistration();
  useInboxAlerts();
  return null;
}
