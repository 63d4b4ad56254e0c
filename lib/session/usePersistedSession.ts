import { useEffect, useState } from "react";

import { eraseCustomerCache } from "@/lib/api/cache";
import { useDevice } from "@/lib/services";

import { useSessionStore } from "./store";

const STORAGE_KEY = "session";

/** Restores the session from secure storage and keeps it there. Returns true once restored. */
export function usePersistedSession(): boolean {
  const { secureStorage } = useDevice();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void secureStorage
      .getItem(STORAGE_KEY)
      .then((stored) => stored && useSessionStore.getState().startSession(JSON.parse(stored)))
      .finally(() => setIsRestored(true));

    return useSessionStore.subscribe(({ session }) => {
      if (session) {
        void secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
      } else {
        eraseCustomerCache();
        void secureStorage.removeItem(STORAGE_KEY);
      }
    });
  }, [secureStorage]);

  return isRestored;
}
