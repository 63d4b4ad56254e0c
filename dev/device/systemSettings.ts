import type { SystemSettingsAdapter } from "@/lib/device/systemSettings";
import { showToast } from "@/lib/toast";

export const systemSettings: SystemSettingsAdapter = {
  openAppSettings: async () => showToast("A phone opens its settings here.", "info"),
};
