import AsyncStorage from "@react-native-async-storage/async-storage";

import type { GetPath } from "@/lib/api/types";
import type { Destination } from "@/lib/navigation";

const KEY_PREFIX = "pending-action/";

type Routes = ReactNavigation.RootParamList;

/** The screen of a record that an action creates, and the parameter that takes the record's id. */
type CreatedRecordScreen = {
  [Name in keyof Routes]: { name: Name; idParameter: keyof NonNullable<Routes[Name]> };
}[keyof Routes];

/** The record that an action executes or creates. */
export interface ActionSubject {
  /** The GET route, with an `{id}`, of a record that exists beforehand, such as a draft. */
  path?: GetPath;
  id?: string;
  /** The screen that shows the result if the screen that sent the action has unmounted. */
  resultScreen: Destination | CreatedRecordScreen;
}

/** An action that was sent and whose outcome is not known yet. It holds ids only. */
export interface PendingAction {
  userId: string;
  idempotencyKey: string;
  subject: ActionSubject;
  sentAt: number;
}

/** The idempotency keys that a mounted `useMoneyAction` is resolving. Recovery skips them. */
export const activeIdempotencyKeys = new Set<string>();

export function savePendingAction(action: PendingAction): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + action.idempotencyKey, JSON.stringify(action));
}

export async function removePendingAction({ idempotencyKey }: PendingAction): Promise<void> {
  const entries = (await listEntries()).filter(
    (entry) => entry.action.idempotencyKey === idempotencyKey,
  );
  await AsyncStorage.multiRemove(entries.map((entry) => entry.storageKey));
}

export async function listPendingActions(userId: string): Promise<PendingAction[]> {
  return (await listEntries())
    .map((entry) => entry.action)
    .filter((action) => action.userId === userId);
}

export function getResultDestination(
  { resultScreen }: ActionSubject,
  response: { id?: unknown },
): Destination {
  if (!("idParameter" in resultScreen)) return resultScreen;
  return {
    name: resultScreen.name,
    params: { [resultScreen.idParameter]: response.id },
  } as Destination;
}

async function listEntries(): Promise<{ storageKey: string; action: PendingAction }[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return (await AsyncStorage.multiGet(keys)).flatMap(([storageKey, value]) =>
    value ? [{ storageKey, action: JSON.parse(value) }] : [],
  );
}
