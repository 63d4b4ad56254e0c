import type { NotificationsAdapter } from "@/lib/device/notifications";

export const notifications: NotificationsAdapter = {};
