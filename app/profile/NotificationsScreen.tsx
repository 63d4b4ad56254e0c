import { CommonActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { NotificationRow } from "@/components/profile/NotificationRow";
import { useAction } from "@/lib/api/useAction";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import { findDestination, type Notification } from "@/lib/profile/notificationTargets";
import { useMarkRead, useUnreadCount } from "@/lib/profile/useNotifications";
import { useApi } from "@/lib/services";
import { useUser } from "@/lib/session/store";

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const api = useApi();
  const user = useUser();
  const isOffline = useIsOffline();
  const notifications = useApiPages("/notifications", {});
  const hasUnread = useUnreadCount() > 0 || notifications.data?.some((item) => !item.isRead);
  const markRead = useMarkRead();
  const markAllRead = useAction(() => api.POST("/notifications/read"));

  function openNotification(notification: Notification) {
    // A failed request is ignored: the notification stays unread.
    if (!notification.isRead) markRead(notification.id).catch(() => undefined);
    const destination = findDestination(notification, user);
    if (destination)
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  }

  return (
    <ListScreen
      query={notifications}
      getKey={(notification) => notification.id}
      getGroupTitle={(notification) => formatDay(notification.createdAt)}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      header={<ErrorBanner error={markAllRead.error} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("profile.notifications.emptyTitle")}
          message={t("profile.notifications.emptyMessage")}
        />
      }
      footer={
        hasUnread && (
          <Button
            variant="secondary"
            icon="checkmark-done-outline"
            label={t("profile.notifications.markAllRead")}
            disabled={isOffline}
            isLoading={markAllRead.isRunning}
            onPress={markAllRead.run}
          />
        )
      }
    />
  );
}
