import type { Schemas, User } from "@/lib/api/types";
import { useSessionStore } from "@/lib/session/store";

export type Capability = Schemas["Capability"];

/** Returns true only if the server listed `capability` for the user. */
export function hasCapability(user: User | undefined, capability: Capability): boolean {
  return user?.capabilities.includes(capability) ?? false;
}

export function useCapability(capability: Capability): boolean {
  return useSessionStore((state) => hasCapability(state.session?.user, capability));
}
