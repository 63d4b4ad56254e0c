import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCountdown } from "@/lib/useCountdown";
import { space } from "@/styles/tokens";
import { formatCountdown } from "@/utils/dates";

import { ProgressBar } from "./ProgressBar";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

/** The bar has the warning colour once the remaining fraction of the time falls to this ratio. */
const WARNING_RATIO = 1 / 6;
const SECONDS_PER_MINUTE = 60;

interface CountdownBarProps {
  label: string;
  startedAt: string;
  expiresAt: string;
}

/** The time left of a quote or a QR session, by the server's clock. */
export function CountdownBar({ label, startedAt, expiresAt }: CountdownBarProps) {
  const { t } = useTranslation();
  const seconds = useCountdown(expiresAt);
  const totalSeconds = (Date.parse(expiresAt) - Date.parse(startedAt)) / 1000;
  const ratio = seconds / totalSeconds;
  const isEnding = ratio <= WARNING_RATIO;
  return (
    <Stack gap="xs" style={styles.countdown}>
      <Row accessible role="timer">
        <Stack fill>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Stack>
        <Text variant="captionStrong" color={isEnding ? "warning" : "text"} tabular>
          {totalSeconds > SECONDS_PER_MINUTE
            ? formatCountdown(seconds)
            : t("markets.trade.seconds", { seconds })}
        </Text>
      </Row>
      <ProgressBar label={label} ratio={ratio} tone={isEnding ? "warning" : "primary"} />
    </Stack>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: space.xs } });
