/** When the user last used the app. */

import Constants from "expo-constants";

import { useSessionStore } from "./store";

export const DEFAULT_IDLE_SECONDS: number =
  Constants.expoConfig?.extra?.defaultConfiguration.sessionIdleSeconds;
/** Network time corrects a phone's clock by less than this. */
const CLOCK_CORRECTION_MILLISECONDS = 5000;

let lastActivity = { wallTime: Date.now(), monotonicTime: performance.now() };

/** `wallTime` is given only for activity from before a relaunch. */
export function recordActivity(wallTime = Date.now()): void {
  lastActivity = { wallTime, monotonicTime: performance.now() };
}

/** For a press or a keystroke. A screen reader and the keyboard send them without any touch. */
export function recordUserInput(): void {
  if (!useSessionStore.getState().isLocked) recordActivity();
}

export function getLastActivityTime(): number {
  return lastActivity.wallTime;
}

/**
 * The monotonic clock stops while the phone sleeps and the wall clock can be set back, so the
 * larger reading counts. After a step back the time asleep is unknown, and taken as endless.
 */
export function getIdleMilliseconds(): number {
  const wallElapsed = Date.now() - lastActivity.wallTime;
  if (wallElapsed < -CLOCK_CORRECTION_MILLISECONDS) return Infinity;
  return Math.max(wallElapsed, performance.now() - lastActivity.monotonicTime);
}
