import { useEffect, useState } from "react";

import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useIsOffline } from "@/lib/network";
import { useApi, useDevice } from "@/lib/services";

/** Registers this phone's push token after sign-in, and retries a failure on reconnection. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  const reportError = useErrorReporter();
  const isOffline = useIsOffline();
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    if (isOffline || isComplete) return;
    notifications
      .requestPushDevice()
      .then((body) => body && api.PUT("/notifications/device", { body }))
      .then(() => setIsComplete(true), reportError);
  }, [api, notifications, isOffline, isComplete, reportError]);
}
