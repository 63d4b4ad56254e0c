import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useUnreadCount } from "@/lib/profile/useNotifications";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

const MAX_SHOWN_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      aria-label={
        unreadCount > 0
          ? t("profile.notifications.bellWithCount", { unreadCount })
          : t("profile.notifications.title")
      }
      onPress={() => navigation.navigate("Notifications")}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={24} />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onPrimary" align="center" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    top: space.xs,
    right: 2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.negative,
  },
}));
