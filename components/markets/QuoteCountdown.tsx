import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCountdown } from "@/lib/useCountdown";
import { formatCountdown } from "@/utils/dates";

const WARNING_SECONDS = 5;
const SECONDS_PER_MINUTE = 60;

/** How long a quoted price still holds, by the server's clock. */
export function QuoteCountdown({ quotedAt, expiresAt }: { quotedAt: string; expiresAt: string }) {
  const { t } = useTranslation();
  const seconds = useCountdown(expiresAt);
  const totalSeconds = (Date.parse(expiresAt) - Date.parse(quotedAt)) / 1000;
  const isEnding = seconds <= WARNING_SECONDS;
  const label = t("markets.trade.priceHeld");
  return (
    <Stack gap="xs">
      <Row accessible spread role="timer">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="captionStrong" color={isEnding ? "warning" : "text"} tabular>
          {totalSeconds > SECONDS_PER_MINUTE
            ? formatCountdown(seconds)
            : t("markets.trade.seconds", { seconds })}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        ratio={seconds / totalSeconds}
        tone={isEnding ? "warning" : "primary"}
      />
    </Stack>
  );
}

export function ExpiredQuote({
  onRefresh,
  isRefreshing,
}: {
  onRefresh: () => void;
  isRefreshing?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="time-outline" message={t("markets.errors.quote_expired")} />
      <MoneyButton
        variant="secondary"
        icon="refresh"
        label={t("markets.trade.refresh")}
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </>
  );
}
