import { useEffect, useState } from "react";

import type { Schemas } from "@/lib/api/types";
import { useDevice } from "@/lib/services";

export type CasePurpose = Schemas["OnboardingPurpose"];

export const CASE_TOKEN_KEYS: Record<CasePurpose, string> = {
  new_customer: "onboardingCaseToken",
  recovery: "recoveryCaseToken",
};

export interface CaseTokenStore {
  /** Undefined while it is being read, and null when this phone has no case. */
  token: string | null | undefined;
  saveToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

export function useCaseToken(purpose: CasePurpose): CaseTokenStore {
  const storageKey = CASE_TOKEN_KEYS[purpose];
  const { secureStorage } = useDevice();
  const [token, setToken] = useState<string | null>();

  useEffect(() => {
    secureStorage.getItem(storageKey).then(setToken, () => setToken(null));
  }, [secureStorage, storageKey]);

  return {
    token,
    async saveToken(newToken) {
      await secureStorage.setItem(storageKey, newToken);
      setToken(newToken);
    },
    async clearToken() {
      await secureStorage.removeItem(storageKey);
      setToken(null);
    },
  };
}
