import type { CrashReportsAdapter } from "@/lib/device/crashReports";

export const crashReports: CrashReportsAdapter = {
  startReporting: () => {},
  reportError: (error) => console.warn("Crash report:", error),
};
