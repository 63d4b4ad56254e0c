import Bugsnag, { type Event } from "@bugsnag/expo";
import ky from "ky";

export interface CrashReportsAdapter {
  /** Starts catching crashes. Without `apiKey` nothing is ever reported. */
  startReporting(apiKey: string | undefined): void;
  reportError(error: Error): void;
}

const NOTIFY_URL = "https://notify.bugsnag.com";
const PROBE_TIMEOUT_MILLISECONDS = 2000;

export const crashReports: CrashReportsAdapter = {
  startReporting(apiKey) {
    if (!apiKey) return;
    try {
      Bugsnag.start({
        apiKey,
        logger: null,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        maxBreadcrumbs: 0,
        // A thrown value that is not an Error is copied into the metadata.
        redactedKeys: [/.*/],
        onError: [removePersonalData, checkReachability],
      });
    } catch {
      // Bugsnag reads its device id from the Keystore, which can throw. The app runs without it.
    }
  },

  reportError(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  },
};

/** Keeps only each error's class and stack, because a message can contain a person's name. */
function removePersonalData(event: Event): void {
  event.setUser(undefined, undefined, undefined);
  event.device.id = undefined;
  for (const error of event.errors) {
    error.errorMessage = "";
    // Bugsnag parses a multi-line message into frames without `columnNumber`. They are dropped,
    // because they can contain personal data.
    error.stacktrace = error.stacktrace
      .filter((frame) => frame.columnNumber !== undefined)
      .map((frame) => ({ ...frame, file: frame.file?.split("?")[0] ?? "" }));
  }
}

/** Returning false drops the report, which Bugsnag would otherwise queue on disk. */
function checkReachability(): Promise<boolean> {
  return ky
    .head(NOTIFY_URL, { timeout: PROBE_TIMEOUT_MILLISECONDS, retry: 0, throwHttpErrors: false })
    .then(
      () => true,
      () => false,
    );
}
