import { useEffect } from "react";

import { navigationRef } from "@/lib/navigation";
import { useForgetEndedCases } from "@/lib/onboarding/useForgetEndedCases";
import { useInboxAlerts } from "@/lib/profile/useInboxAlerts";
import { usePushRegistration } from "@/lib/profile/usePushRegistration";
import { useUserSync } from "@/lib/profile/useUserSync";
import { recordUserInput } from "@/lib/session/activity";
import { useLockAfterBackground } from "@/lib/session/lock";
import { useSessionStore } from "@/lib/session/store";
import { useIdleTimer } from "@/lib/session/useIdleTimer";

import { IdleWarning } from "./IdleWarning";
import { LockScreen } from "./LockScreen";

/** What runs for as long as a session does. */
export function SessionGuard() {
  const isLocked = useSessionStore((state) => state.isLocked);
  const hasFullAccess = useSessionStore(({ session }) => !session?.user.mustChangePassword);
  const { warningSeconds, extendSession } = useIdleTimer();
  useLockAfterBackground();
  useForgetEndedCases();
  // The tab bar and the native back button are not `Touchable`.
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
