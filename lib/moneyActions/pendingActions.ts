import AsyncStorage from "@react-native-async-storage/async-storage";

import type { GetPath } from "@/lib/api/types";
import type { Destination } from "@/lib/navigation";

const KEY_PREFIX = "pending-action/";

/** The record that a money action executes, such as a draft or a quote. */
export interface ActionSubject {
  /** The GET route, with an `{id}`, that returns the record and its `status`. */
  path: GetPath;
  id: string;
  /** The statuses that mean the action has not been executed. */
  unexecutedStatuses: string[];
  /** The screen that shows the outcome after a restart. */
  resultScreen: Destination;
}

/** An action that was sent and whose outcome is not known yet. It holds ids only. */
export interface PendingAction {
  userId: string;
  idempotencyKey: string;
  subject: ActionSubject;
  sentAt: number;
}

/** The ids of subjects whose own screen is resolving them. */
export const watchedSubjectIds = new Set<string>();

export function savePendingAction(action: PendingAction): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + action.subject.id, JSON.stringify(action));
}

export function removePendingAction(subject: ActionSubject): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + subject.id);
}

export async function listPendingActions(userId: string): Promise<PendingAction[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  return entries
    .flatMap(([, value]): PendingAction[] => (value ? [JSON.parse(value)] : []))
    .filter((action) => action.userId === userId);
}
