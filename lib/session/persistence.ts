import { AppState } from "react-native";

import { eraseCustomerCache, subscribeToFetches } from "@/lib/api/cache";
import { isPublicKey } from "@/lib/api/keys";
import { loadActivations } from "@/lib/auth/activations";
import type { Device } from "@/lib/device";
import { handleUserChange, usePreferences } from "@/lib/preferences";

import { DEFAULT_IDLE_SECONDS, getIdleMilliseconds, recordActivity } from "./activity";
import { lockSession } from "./lock";
import { createSessionStorage } from "./storage";
import { useSessionStore } from "./store";

const SAVE_DELAY_MILLISECONDS = 500;

type Task = () => Promise<unknown>;

/**
 * Restores the session and cache, calls `onRestored`, then persists their changes. Returns a
 * function that stops it.
 */
export function startPersistence(
  device: Device,
  onRestored: () => void,
  onError: (error: unknown) => void,
): () => void {
  const storage = createSessionStorage(device);
  const delayedTasks = new Set<Task>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let isRestoring = false;

  // Runs tasks in sequence, so that a slow save cannot finish after the erasure that follows it.
  function enqueueTask(task: Task) {
    queue = queue.then(task).catch(onError);
  }

  function flushDelayedTasks() {
    clearTimeout(timer);
    timer = undefined;
    delayedTasks.forEach(enqueueTask);
    delayedTasks.clear();
  }

  async function saveCurrentSession() {
    const { session } = useSessionStore.getState();
    if (session) await storage.saveSession(session);
  }

  async function restoreSession() {
    // `lockSession` reads the `biometricUserId` preference, so preferences must be loaded first.
    if (!usePreferences.persist.hasHydrated()) await usePreferences.persist.rehydrate();
    const stored = await storage.loadSession();
    if (!stored) return;
    recordActivity(stored.lastActivityTime);
    if (getIdleMilliseconds() >= DEFAULT_IDLE_SECONDS * 1000) {
      useSessionStore.getState().endSession("idle");
      return storage.eraseSession();
    }
    isRestoring = true;
    useSessionStore.getState().startSession(stored.session);
    isRestoring = false;
    lockSession();
    await storage.loadCustomerCache();
  }

  const unsubscribeFromSession = useSessionStore.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) handleUserChange(session?.user.id);
    if (isRestoring || session === previous.session) return;
    if (session?.token !== previous.session?.token) {
      recordActivity();
      if (previous.session) eraseCustomerCache();
      enqueueTask(storage.eraseSession);
    }
    enqueueTask(saveCurrentSession);
  });
  const unsubscribeFromFetches = subscribeToFetches((key) => {
    if (isPublicKey(key)) delayedTasks.add(storage.savePublicCache);
    else delayedTasks.add(saveCurrentSession).add(storage.saveCustomerCache);
    timer ??= setTimeout(flushDelayedTasks, SAVE_DELAY_MILLISECONDS);
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") return;
    delayedTasks.add(saveCurrentSession);
    flushDelayedTasks();
  });

  enqueueTask(storage.loadPublicCache);
  enqueueTask(() => loadActivations(device));
  enqueueTask(restoreSession);
  enqueueTask(async () => onRestored());

  return () => {
    clearTimeout(timer);
    unsubscribeFromSession();
    unsubscribeFromFetches();
    appStateSubscription.remove();
  };
}
