import { useCallback } from "react";

import { useDevice } from "@/lib/services";

import { ApiError, NetworkError, NotExecutedError, SessionChangedError } from "./errors";

// Not reported: the server logs its own errors, and a network failure is not an app defect.
const EXPECTED_ERROR_TYPES = [ApiError, NetworkError, NotExecutedError, SessionChangedError];

/** Returns the function that sends a handled error to the crash reports, unless it is expected. */
export function useErrorReporter(): (error: unknown) => void {
  const { crashReports } = useDevice();
  return useCallback(
    (error) => {
      if (EXPECTED_ERROR_TYPES.some((type) => error instanceof type)) return;
      crashReports.reportError(error instanceof Error ? error : new Error(String(error)));
    },
    [crashReports],
  );
}
