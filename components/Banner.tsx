import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/lib/api/errors";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { navigationRef } from "@/lib/navigation";
import { isHelpError, showHelp } from "@/lib/support/help";
import { getTint, type Tone, useTheme } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = "info", icon, action }: BannerProps) {
  const { colors } = useTheme();
  const defaultIcon = tone === "negative" ? "alert-circle-outline" : "information-circle-outline";
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon ?? defaultIcon} color={tone} />
      <View style={styles.body}>
        <Text role={tone === "negative" ? "alert" : undefined} variant="caption" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A banner with a link to Help, for a `message` that asks the customer to contact the bank. */
export function HelpBanner(props: Omit<BannerProps, "action">) {
  const { t } = useTranslation();
  return <Banner action={{ label: t("support.help.open"), onPress: showHelp }} {...props} />;
}

/**
 * A banner with a link to Recovery, for a `message` about a phone that cannot receive SMS codes.
 */
export function RecoveryBanner(props: Omit<BannerProps, "action">) {
  const { t } = useTranslation();
  const onPress = () => navigationRef.navigate("Recovery");
  return <Banner action={{ label: t("onboarding.recovery.open"), onPress }} {...props} />;
}

/** Renders the translated `error`, or nothing when `error` is unset. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  if (isHelpError(error)) return <HelpBanner tone="negative" message={getErrorMessage(error)} />;
  if (hasErrorCode(error, "sim_changed"))
    return <RecoveryBanner tone="negative" message={getErrorMessage(error)} />;
  const action = onRetry && { label: t("common.retry"), onPress: () => onRetry() };
  return <Banner tone="negative" message={getErrorMessage(error)} action={action} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: { flex: 1 },
  action: {
    justifyContent: "center",
    paddingVertical: space.md,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  actionLabel: { textDecorationLine: "underline" },
});
