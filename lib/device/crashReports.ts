export type CrashReportsAdapter = object;

export const crashReports: CrashReportsAdapter = {};
