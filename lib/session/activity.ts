/** Tracks the time of the user's last activity, for the idle timeout. */

import Constants from "expo-constants";

import { useSessionStore } from "./store";

export const DEFAULT_IDLE_SECONDS: number =
  Constants.expoConfig?.extra?.defaultConfiguration.sessionIdleSeconds;
/** The largest backward clock step that is treated as a network time correction. */
const CLOCK_CORRECTION_MILLISECONDS = 5000;

let lastActivity = { wallTime: Date.now(), monotonicTime: performance.now() };

/** Records activity now, or at `wallTime` when a session is restored after a relaunch. */
export function recordActivity(wallTime = Date.now()): void {
  lastActivity = { wallTime, monotonicTime: performance.now() };
}

/** Records a press or keystroke, for which a screen reader or keyboard sends no touch event. */
export function recordUserInput(): void {
  if (!useSessionStore.getState().isLocked) recordActivity();
}

export function getLastActivityTime(): number {
  return lastActivity.wallTime;
}

/**
 * Returns the larger of the monotonic and wall clock idle times, because the first stops while the
 * phone sleeps and the second can be set back. If the wall clock was set back, the idle time is
 * unknown and the result is Infinity.
 */
export function getIdleMilliseconds(): number {
  const wallElapsed = Date.now() - lastActivity.wallTime;
  if (wallElapsed < -CLOCK_CORRECTION_MILLISECONDS) return Infinity;
  return Math.max(wallElapsed, performance.now() - lastActivity.monotonicTime);
}
