import { useSyncExternalStore } from "react";

import { getServerTime } from "@/lib/api/serverClock";

const TICK_MILLISECONDS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MILLISECONDS);
  return () => clearInterval(timer);
}

function getSecondsLeft(deadline: string | undefined): number {
  return deadline ? Math.max(0, Math.ceil((Date.parse(deadline) - getServerTime()) / 1000)) : 0;
}

/**
 * Returns the seconds until `deadline` by the server's clock. The caller re-renders every second.
 */
export function useCountdown(deadline: string | undefined): number {
  return useSyncExternalStore(subscribeToTicks, () => getSecondsLeft(deadline));
}

/** Returns whether `deadline` has passed. The caller re-renders only when the result changes. */
export function useHasExpired(deadline: string | undefined): boolean {
  return useSyncExternalStore(
    subscribeToTicks,
    () => deadline !== undefined && getSecondsLeft(deadline) === 0,
  );
}
