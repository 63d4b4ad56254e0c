import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Notification } from "@/lib/profile/notificationTargets";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

const TARGET_ICONS: Record<NonNullable<Notification["target"]>, IconName> = {
  account: "wallet-outline",
  transfer: "swap-horizontal-outline",
  approval: "checkmark-done-outline",
  company_user: "people-outline",
  company_change: "people-outline",
  trade: "trending-up-outline",
  loan: "document-text-outline",
  financing: "document-text-outline",
  card: "card-outline",
  gold_order: "cube-outline",
  support_case: "chatbubbles-outline",
  upcoming_payments: "alarm-outline",
  help: "shield-checkmark-outline",
  rate: "trending-up-outline",
  saving_order: "trending-up-outline",
  bill_payment: "receipt-outline",
  bill_subscription: "receipt-outline",
  scheduled_transfer: "calendar-outline",
  bulk_payment: "albums-outline",
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { title, body, target, isRead, createdAt } = notification;
  const isCompact = useCompactLayout();
  const time = formatDate(createdAt, "time");
  const labelParts = [title, body, time];
  if (!isRead) labelParts.unshift(t("profile.notifications.unread"));

  return (
    <ListRow
      aria-label={labelParts.join(", ")}
      leading={
        <IconTile
          icon={target ? TARGET_ICONS[target] : "shield-checkmark-outline"}
          tone={isRead ? undefined : "primary"}
        />
      }
      title={title}
      subtitle={body}
      valueCaption={isCompact ? time : undefined}
      trailing={
        <View style={styles.trailing}>
          {!isCompact && (
            <Text variant="caption" color="textMuted" tabular>
              {time}
            </Text>
          )}
          {!isRead && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  trailing: { alignSelf: "flex-start", alignItems: "flex-end", gap: space.sm },
  unreadDot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
