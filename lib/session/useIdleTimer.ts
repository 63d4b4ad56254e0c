import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useApiQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

import {
  DEFAULT_IDLE_SECONDS,
  getIdleMilliseconds,
  getLastActivityTime,
  recordActivity,
} from "./activity";
import { useAppStateListener } from "./useAppStateListener";
import { useSignOut } from "./useSignOut";

const TICK_MILLISECONDS = 1000;
const WARNING_SECONDS = 30;
const RENEWAL_INTERVAL_MILLISECONDS = 20_000;

/**
 * Signs an idle user out, and renews the server's session only after user activity.
 * `warningSeconds` is the time left during the last 30 s, and null before that.
 */
export function useIdleTimer() {
  const api = useApi();
  const signOut = useSignOut("idle");
  const configuration = useApiQuery("/configuration", {}).data;
  const sessionIdleSeconds = configuration?.sessionIdleSeconds ?? DEFAULT_IDLE_SECONDS;
  const [warningSeconds, setWarningSeconds] = useState<number | null>(null);
  const renewedActivityTime = useRef(getLastActivityTime());
  const nextRenewalTime = useRef(0);

  function renewSessionIfActive() {
    const activityTime = getLastActivityTime();
    if (activityTime === renewedActivityTime.current) return;
    nextRenewalTime.current = performance.now() + RENEWAL_INTERVAL_MILLISECONDS;
    api.POST("/auth/session/renew").then(
      () => (renewedActivityTime.current = activityTime),
      // A failure is ignored, because the next interval retries.
      () => undefined,
    );
  }

  function checkIdleTime() {
    const secondsLeft = Math.ceil(sessionIdleSeconds - getIdleMilliseconds() / 1000);
    if (secondsLeft <= 0) return signOut();
    setWarningSeconds(secondsLeft <= WARNING_SECONDS ? secondsLeft : null);
    if (performance.now() >= nextRenewalTime.current) renewSessionIfActive();
  }

  const handleTick = useEffectEvent(checkIdleTime);
  useEffect(() => {
    const timer = setInterval(() => handleTick(), TICK_MILLISECONDS);
    return () => clearInterval(timer);
  }, []);
  // Timers stop in the background, so the session is renewed when the app leaves the foreground,
  // and the idle time is checked when the app returns.
  useAppStateListener((state) =>
    state === "background" ? renewSessionIfActive() : checkIdleTime(),
  );

  function extendSession() {
    recordActivity();
    checkIdleTime();
  }

  return { warningSeconds, extendSession };
}
