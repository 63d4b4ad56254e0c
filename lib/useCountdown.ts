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

/** Seconds until a server `deadline`. It renders every second, so use it in a small component. */
export function useCountdown(deadline: string | undefined): number {
  return useSyncExternalStore(subscribeToTicks, () => getSecondsLeft(deadline));
}

/** Renders once, when `deadline` passes. */
export function useHasExpired(deadline: string | undefined): boolean {
  return useSyncExternalStore(
    subscribeToTicks,
    () => deadline !== undefined && getSecondsLeft(deadline) === 0,
  );
}
