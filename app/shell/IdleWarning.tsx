import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ResultHeader } from "@/components/ResultHeader";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSignOut } from "@/lib/session/useSignOut";
import { radius, space } from "@/styles/tokens";
import { formatCountdown } from "@/utils/dates";

import { CenteredScrollView } from "./CenteredScrollView";
import { Overlay } from "./Overlay";

export function IdleWarning({ secondsLeft, onStay }: { secondsLeft: number; onStay: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const message = t("auth.idleWarning.message");

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Overlay label={t("auth.idleWarning.title")} onBack={onStay}>
      <CenteredScrollView background="scrim">
        <Card style={styles.card}>
          <ResultHeader
            icon="time-outline"
            tone="warning"
            title={t("auth.idleWarning.title")}
            message={message}
          >
            <Text role="timer" variant="amount" tabular>
              {formatCountdown(secondsLeft)}
            </Text>
          </ResultHeader>
          <Stack gap="sm">
            <Button label={t("auth.idleWarning.stay")} onPress={onStay} />
            <Button variant="secondary" label={t("common.menu.signOut")} onPress={signOut} />
          </Stack>
        </Card>
      </CenteredScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl, borderRadius: radius.sheet } });
