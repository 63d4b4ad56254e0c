import { useEffect } from "react";

import { hasErrorCode } from "@/lib/api/errors";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useServices } from "@/lib/services";

import { CASE_TOKEN_KEYS } from "./useCaseToken";

/**
 * Removes each stored case token for which the server returns 404. The server revokes the token of
 * a decided case when its customer signs in.
 */
export function useCaseTokenCleanup(): void {
  const { api, device } = useServices();
  const reportError = useErrorReporter();

  useEffect(() => {
    async function removeTokenIfRevoked(storageKey: string) {
      const token = await device.secureStorage.getItem(storageKey);
      if (token === null) return;
      try {
        await api.GET("/onboarding/case", { params: { header: { "X-Case-Token": token } } });
      } catch (error) {
        if (!hasErrorCode(error, "not_found")) throw error;
        await device.secureStorage.removeItem(storageKey);
      }
    }
    Promise.all(Object.values(CASE_TOKEN_KEYS).map(removeTokenIfRevoked)).catch(reportError);
  }, [api, device, reportError]);
}
