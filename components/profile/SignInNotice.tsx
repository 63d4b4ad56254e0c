import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { useSessionStore } from "@/lib/session/store";

/** Shows the time of the previous sign-in and the number of failed attempts since then. */
export function SignInNotice() {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const navigation = useNavigation();
  const lastSignInAt = useSessionStore((state) => state.session?.lastSignInAt);
  const attemptCount = useSessionStore((state) => state.session?.failedAttemptCount);
  const lastSignIn =
    lastSignInAt && t("profile.signIns.last", { time: formatRecentTime(lastSignInAt) });

  if (attemptCount) {
    const lines = [t("profile.signIns.failedSince", { attemptCount }), lastSignIn];
    return (
      <Banner
        tone="warning"
        icon="shield-outline"
        message={lines.filter(Boolean).join("\n")}
        action={{
          label: t("profile.signIns.review"),
          onPress: () => navigation.navigate("SignInHistory"),
        }}
      />
    );
  }
  if (!lastSignIn) return null;
  return (
    <Row gap="xs">
      <Icon name="shield-checkmark-outline" size={14} color="textMuted" />
      <Stack fill>
        <Text variant="caption" color="textMuted">
          {lastSignIn}
        </Text>
      </Stack>
    </Row>
  );
}
