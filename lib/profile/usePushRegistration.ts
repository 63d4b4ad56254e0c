import { useEffect, useState } from "react";

import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useIsOffline } from "@/lib/network";
import { useApi, useDevice } from "@/lib/services";

const RETRY_MILLISECONDS = 60_000;

/** Registers this phone's push token after sign-in, and tries again until that has succeeded. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  const reportError = useErrorReporter();
  const isOffline = useIsOffline();
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    if (isOffline || isComplete) return;
    async function registerDevice() {
      const device = await notifications.requestPushDevice();
      if (device) await api.PUT("/notifications/device", { body: device });
      setIsComplete(true);
    }
    registerDevice().catch(reportError);
    const timer = setInterval(() => registerDevice().catch(reportError), RETRY_MILLISECONDS);
    return () => clearInterval(timer);
  }, [api, notifications, isOffline, isComplete, reportError]);
}
