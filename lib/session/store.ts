import { create } from "zustand";

import type { Schemas, User } from "@/lib/api/types";

type SessionResponse = Schemas["SessionResponse"];

export type Session = Pick<SessionResponse, "token" | "user"> & Partial<SessionResponse>;
type SignOutReason = "user" | "idle" | "expired" | "locked" | "closed";

interface SessionState {
  session: Session | null;
  /** True while a valid session requires biometric unlock. */
  isLocked: boolean;
  signOutReason: SignOutReason | null;
  /** The kind of the user whose session ended last. */
  lastUserKind: User["kind"];
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  endSession: (reason: SignOutReason) => void;
}

export const useSessionStore = create<SessionState>((set, get) => ({
  session: null,
  isLocked: false,
  signOutReason: null,
  lastUserKind: "individual",
  startSession: (session) => set({ session, isLocked: false, signOutReason: null }),
  updateUser(user) {
    const { session } = get();
    if (session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user)) {
      set({ session: { ...session, user } });
    }
  },
  endSession(reason) {
    const lastUserKind = get().session?.user.kind ?? get().lastUserKind;
    set({ session: null, isLocked: false, signOutReason: reason, lastUserKind });
  },
}));

export function useUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}
