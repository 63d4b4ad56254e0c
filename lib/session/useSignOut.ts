import { useApi } from "@/lib/services";

import { useSessionStore } from "./store";

/** Signs out at once. If the request is lost, the server's idle timer ends the session. */
export function useSignOut(reason: "user" | "idle" = "user"): () => void {
  const api = useApi();
  return () => {
    const { session, endSession } = useSessionStore.getState();
    if (!session) return;
    const headers = { Authorization: `Bearer ${session.token}` };
    api.POST("/auth/logout", { headers }).catch(() => undefined);
    endSession(reason);
  };
}
