import type { CrashReportsAdapter } from "@/lib/device/crashReports";

export const crashReports: CrashReportsAdapter = {};
