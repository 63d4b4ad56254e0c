import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { Avatar } from "@/components/profile/Avatar";
import { NotificationBell } from "@/components/profile/NotificationBell";
import { getServerTime } from "@/lib/api/serverClock";
import type { User } from "@/lib/api/types";
import { usePreferences } from "@/lib/preferences";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { useWindowSize } from "@/lib/windowSize";
import { space } from "@/styles/tokens";

/** Below this width, divided by the font scale, the avatar would leave the name too little room. */
const MIN_WIDTH_FOR_AVATAR = 350;

function getTimeOfDay(): "morning" | "day" | "evening" {
  const hour = new Date(getServerTime()).getHours();
  if (hour < 5 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "day";
}

export function HomeHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areBalancesHidden = usePreferences((state) => state.areBalancesHidden);
  const isCompact = useCompactLayout();
  const { width, fontScale } = useWindowSize();
  return (
    <Row style={[styles.header, isCompact && styles.compactHeader]}>
      <Touchable
        accessibilityHint={t("common.menu.profile")}
        onPress={() => navigation.navigate("Profile")}
        style={[styles.profile, isCompact && styles.compactProfile]}
      >
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar user={user} />}
        <Stack fill>
          <Text variant="caption" color="textMuted">
            {user.companyName ?? t(`accounts.home.greetings.${getTimeOfDay()}`)}
          </Text>
          <Text variant="section" numberOfLines={isCompact ? undefined : 2}>
            {user.name}
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        icon="search-outline"
        color="text"
        label={t("search.title")}
        onPress={() => navigation.navigate("Search")}
      />
      <IconButton
        icon={areBalancesHidden ? "eye-off-outline" : "eye-outline"}
        color="text"
        label={t(areBalancesHidden ? "accounts.home.showBalances" : "accounts.home.hideBalances")}
        onPress={() => usePreferences.setState({ areBalancesHidden: !areBalancesHidden })}
      />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the last icon, instead of its touch target, with the cards' edge.
  header: { gap: 0, marginRight: -space.sm },
  profile: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  // At large text sizes the name takes a full line, below the buttons.
  compactHeader: { flexWrap: "wrap-reverse", justifyContent: "flex-end" },
  compactProfile: { flexBasis: "100%" },
});
