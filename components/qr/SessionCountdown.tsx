import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { QrSession } from "@/lib/qr/useQrSession";
import { useCountdown } from "@/lib/useCountdown";
import { formatCountdown } from "@/utils/dates";

const WARNING_SECONDS = 20;

export function SessionCountdown({ session }: { session: QrSession }) {
  const { t } = useTranslation();
  const secondsLeft = useCountdown(session.expiresAt);
  const totalSeconds = (Date.parse(session.expiresAt) - Date.parse(session.createdAt)) / 1000;
  const isEnding = secondsLeft <= WARNING_SECONDS;
  return (
    <Stack gap="sm">
      <Row spread accessible role="timer">
        <Text variant="caption" color="textMuted">
          {t("qr.timeLeft")}
        </Text>
        <Text variant="captionStrong" color={isEnding ? "negative" : "text"} tabular>
          {formatCountdown(secondsLeft)}
        </Text>
      </Row>
      <ProgressBar
        label={t("qr.timeLeft")}
        ratio={secondsLeft / totalSeconds}
        tone={isEnding ? "negative" : "primary"}
      />
    </Stack>
  );
}
