import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Notification } from "@/lib/profile/notificationTargets";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles, type Tone } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

const TARGET_TILES: Record<NonNullable<Notification["target"]>, { icon: IconName; tone: Tone }> = {
  account: { icon: "wallet-outline", tone: "primary" },
  transfer: FEATURE_TILES.transfer,
  approval: { icon: "checkmark-done-outline", tone: "olive" },
  company_user: { icon: "people-outline", tone: "indigo" },
  company_change: { icon: "people-outline", tone: "indigo" },
  trade: KIND_TILES.fx_trade,
  loan: KIND_TILES.loan_repayment,
  financing: KIND_TILES.financing,
  card: KIND_TILES.card_payment,
  gold_order: KIND_TILES.gold_order,
  support_case: { icon: "chatbubbles-outline", tone: "info" },
  upcoming_payments: { icon: "alarm-outline", tone: "orange" },
  help: { icon: "shield-checkmark-outline", tone: "warning" },
  rate: FEATURE_TILES.rate,
  saving_order: FEATURE_TILES.saving_order,
  bill_payment: KIND_TILES.bill_payment,
  bill_subscription: KIND_TILES.bill_payment,
  scheduled_transfer: FEATURE_TILES.scheduled_transfer,
  bulk_payment: FEATURE_TILES.bulk_payment,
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
      {...TARGET_TILES[target ?? "help"]}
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
