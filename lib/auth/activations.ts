/** The users who have activated this phone, persisted in secure storage. */

import { create } from "zustand";

import type { Schemas, User } from "@/lib/api/types";
import type { Device } from "@/lib/device";
import { useSessionStore } from "@/lib/session/store";

const STORAGE_KEY = "activations";

export interface Activation extends Pick<User, "kind" | "customerNo" | "nationalId"> {
  userId: string;
  deviceId: string;
  /** Set only for the user whose name Welcome displays. */
  greeting: Pick<User, "name" | "companyName"> | null;
}

const useActivationStore = create<{ items: Activation[] }>(() => ({ items: [] }));

const listActivations = () => useActivationStore.getState().items;

export async function loadActivations({ secureStorage }: Device): Promise<void> {
  const items = JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? "[]");
  useActivationStore.setState({ items });
}

async function storeActivations({ secureStorage }: Device, items: Activation[]): Promise<void> {
  if (JSON.stringify(items) === JSON.stringify(listActivations())) return;
  useActivationStore.setState({ items });
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(items));
}

/** Stores the activation and makes `user` the only one whose name Welcome displays. */
export function saveActivation(device: Device, user: User, deviceId: string): Promise<void> {
  const { id: userId, kind, customerNo, nationalId, name, companyName } = user;
  const others = listActivations().filter((item) => item.userId !== userId);
  return storeActivations(device, [
    ...others.map((item) => ({ ...item, greeting: null })),
    { userId, deviceId, kind, customerNo, nationalId, greeting: { name, companyName } },
  ]);
}

export async function deleteActivation(device: Device, userId: string): Promise<void> {
  const others = listActivations().filter((item) => item.userId !== userId);
  if (others.length === listActivations().length) return;
  await storeActivations(device, others);
  await device.signingKeys.deleteKey(userId);
}

/** Removes the name from Welcome. The activation remains, so sign-in still needs no SMS. */
export function clearGreeting(device: Device): Promise<void> {
  return storeActivations(
    device,
    listActivations().map((item) => ({ ...item, greeting: null })),
  );
}

export function findActivation({ identifier, companyNo }: Schemas["Identity"]) {
  return listActivations().find(({ kind, customerNo, nationalId }) =>
    kind === "corporate"
      ? companyNo === customerNo && identifier === nationalId
      : !companyNo && [customerNo, nationalId].includes(identifier),
  );
}

export function useGreetedActivation(): Activation | undefined {
  return useActivationStore(({ items }) => items.find((item) => item.greeting));
}

/** Returns whether the signed-in user has activated this phone. */
export function useIsPhoneActive(): boolean {
  const userId = useSessionStore((state) => state.session?.user.id);
  return useActivationStore(({ items }) => items.some((item) => item.userId === userId));
}
