import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { NetworkError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

export interface NotificationsAdapter {
  /**
   * Requests the notification permission and a push token. Resolves to null if the permission is
   * denied, and rejects with `NetworkError` if no token is received.
   */
  requestPushDevice(): Promise<Schemas["PushDeviceRequest"] | null>;
  /** `title` can appear on the lock screen. */
  showNotification(content: { notificationId: string; title: string }): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (notificationId: string) => void): () => void;
}

const CHANNEL_ID = "default";
const shownIds = new Set<unknown>();

// While the app is open, an item can arrive both as a push and from the inbox. It is shown once.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const notificationId = request.content.data?.notificationId;
    const isNew = !shownIds.has(notificationId);
    shownIds.add(notificationId);
    return {
      shouldShowBanner: isNew,
      shouldShowList: isNew,
      // Android shows no banner without a sound.
      shouldPlaySound: isNew,
      shouldSetBadge: false,
    };
  },
});

export const notifications: NotificationsAdapter = {
  async requestPushDevice() {
    const platform = Platform.OS === "ios" ? "ios" : "android";
    if (platform === "android") {
      // Android 13 asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("profile.notifications.title"),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    // This call rejects if APNs or FCM is unreachable, or if Google Play services are missing.
    const token = await Notifications.getDevicePushTokenAsync().catch((cause: unknown) => {
      throw new NetworkError("No push token was received", { cause });
    });
    return { platform, deviceToken: token.data };
  },

  async showNotification({ notificationId, title }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, data: { notificationId } },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const notificationId = response?.notification.request.content.data?.notificationId;
      if (typeof notificationId !== "string") return;
      Notifications.clearLastNotificationResponse();
      onTap(notificationId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
