import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { usePendingApprovalCount } from "@/lib/approvals/queries";
import { usePendingActionRecovery } from "@/lib/moneyActions/usePendingActionRecovery";
import { useCapability } from "@/lib/policies/capabilities";
import { useTheme } from "@/styles/theme";
import { typography } from "@/styles/tokens";

import { screenDefinitions } from "./registry";
import type { TabRoutes } from "./routes";

const TAB_BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const canPay = useCapability("pay");
  const canApprove = useCapability("approve");
  const pendingApprovalCount = usePendingApprovalCount();
  usePendingActionRecovery();

  const tabs = [
    { name: "HomeTab", title: "home", icon: "home", isVisible: true },
    { name: "TransferTab", title: "transfer", icon: "swap-horizontal", isVisible: canPay },
    { name: "MarketsTab", title: "markets", icon: "trending-up", isVisible: true },
    { name: "CardsTab", title: "cards", icon: "card", isVisible: !canApprove },
    {
      name: "ApprovalsTab",
      title: "approvals",
      icon: "checkmark-done-circle",
      isVisible: canApprove,
    },
    { name: "MenuTab", title: "menu", icon: "grid", isVisible: true },
  ] as const;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        // Five labels share the width, so scaled labels would be truncated.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.tab,
        tabBarBadgeStyle: { fontFamily: typography.badge.fontFamily, color: colors.onPrimary },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {tabs.map(({ name, title, icon, isVisible }) => {
        const definition = screenDefinitions.find((screen) => screen.name === name);
        if (!isVisible || !definition) return null;
        return (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={definition.getComponent}
            options={{
              title: t(`common.tabs.${title}`),
              tabBarBadge: name === "ApprovalsTab" ? pendingApprovalCount : undefined,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? "primary" : "textMuted"}
                />
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
