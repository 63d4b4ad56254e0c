import { create } from "zustand";

import type { Schemas, User } from "@/lib/api/types";

export type Session = Pick<Schemas["SessionResponse"], "token" | "user">;
export type SignOutReason = "user" | "expired";

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  endSession: (reason: SignOutReason) => void;
}

export const useSessionStore = create<SessionState>((set) => ({
  session: null,
  signOutReason: null,
  startSession: (session) => set({ session, signOutReason: null }),
  updateUser: (user) => set(({ session }) => ({ session: session && { ...session, user } })),
  endSession: (reason) => set({ session: null, signOutReason: reason }),
}));

export function useUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}
