import { useEffect, useState } from "react";

import { useDevice } from "@/lib/services";

export const CASE_TOKEN_KEY = "onboardingCaseToken";

export interface CaseTokenStore {
  /** Undefined while it is being read, and null when this phone has no case. */
  token: string | null | undefined;
  saveToken: (token: string) => Promise<void>;
  forgetToken: () => Promise<void>;
}

export function useCaseToken(): CaseTokenStore {
  const { secureStorage } = useDevice();
  const [token, setToken] = useState<string | null>();

  useEffect(() => {
    secureStorage.getItem(CASE_TOKEN_KEY).then(setToken, () => setToken(null));
  }, [secureStorage]);

  return {
    token,
    async saveToken(newToken) {
      await secureStorage.setItem(CASE_TOKEN_KEY, newToken);
      setToken(newToken);
    },
    async forgetToken() {
      await secureStorage.removeItem(CASE_TOKEN_KEY);
      setToken(null);
    },
  };
}
