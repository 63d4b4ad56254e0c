import { useRef } from "react";

import { usePreferences } from "@/lib/preferences";

import { useSessionStore } from "./store";
import { useAppStateListener } from "./useAppStateListener";

/**
 * Time in the background up to this duration does not lock the session, because Android reports the
 * `background` state during a permission or share dialog.
 */
const GRACE_MILLISECONDS = 15_000;

/** Locks the session if its user has turned on biometric unlock. */
export function lockSession(): void {
  const userId = useSessionStore.getState().session?.user.id;
  if (userId === usePreferences.getState().biometricUserId) {
    useSessionStore.setState({ isLocked: true });
  }
}

export function unlockSession(): void {
  useSessionStore.setState({ isLocked: false });
}

export function useLockAfterBackground(): void {
  const backgroundTime = useRef<number | null>(null);
  useAppStateListener((state) => {
    // Ignores the background state while locked, because the biometric prompt itself causes it.
    if (state === "background" && !useSessionStore.getState().isLocked) {
      backgroundTime.current = Date.now();
    } else if (state === "active" && backgroundTime.current !== null) {
      if (Math.abs(Date.now() - backgroundTime.current) > GRACE_MILLISECONDS) lockSession();
      backgroundTime.current = null;
    }
  });
}
