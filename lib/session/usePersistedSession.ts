import { useEffect, useState } from "react";

import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useDevice } from "@/lib/services";

import { startPersistence } from "./persistence";

/** Returns true once restoring the stored session and cache has succeeded or failed. */
export function usePersistedSession(): boolean {
  const device = useDevice();
  const reportError = useErrorReporter();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(
    () => startPersistence(device, () => setIsRestored(true), reportError),
    [device, reportError],
  );
  return isRestored;
}
