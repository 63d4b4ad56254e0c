import type { SystemSettingsAdapter } from "@/lib/device/systemSettings";

export const systemSettings: SystemSettingsAdapter = {};
