import type { NotificationsAdapter } from "@/lib/device/notifications";
import { showToast } from "@/lib/toast";

export const notifications: NotificationsAdapter = {
  requestPushDevice: async () => ({ platform: "android", deviceToken: "browser" }),
  async showNotification({ title }) {
    // Under Playwright a toast would cover part of a screenshot.
    if (!globalThis.kervanAutomation) showToast(title, "info");
  },
  subscribeToTaps: () => () => {},
};
