import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import {
  type Availability,
  formatOpeningHours,
  useAvailability,
} from "@/lib/onboarding/useAvailability";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";

import { SlotPicker } from "./SlotPicker";
import { StepHeader } from "./StepHeader";
import { WithdrawCaseButton } from "./WithdrawCaseButton";

interface ScheduleStepProps {
  onboarding: Onboarding;
  onSaved: () => void;
}

export function ScheduleStep({ onboarding, onSaved }: ScheduleStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  const availability = useAvailability();
  const [chosenTime, setChosenTime] = useState<string>();
  const selectedSlot = availability.data?.slots.find(
    (slot) => slot.startsAt === chosenTime && slot.isAvailable,
  );

  const book = useAction(
    (startsAt: string) => onboarding.bookCall(startsAt).then(onSaved).finally(availability.refresh),
    { changesData: false },
  );
  const join = useAction(() => onboarding.joinQueue().then(onSaved), { changesData: false });

  return (
    <Screen
      queries={[availability]}
      footer={
        (selectedSlot || Boolean(book.error)) && (
          <>
            <ErrorBanner error={book.error} />
            {selectedSlot && (
              <Button
                label={t("onboarding.schedule.book", {
                  day: formatDate(selectedSlot.startsAt, "dayMonth"),
                  time: formatDate(selectedSlot.startsAt, "time"),
                })}
                disabled={isOffline}
                isLoading={book.isRunning}
                onPress={() => book.run(selectedSlot.startsAt)}
              />
            )}
          </>
        )
      }
    >
      <StepHeader step="schedule" />
      {onboarding.case.hasMissedCall && (
        <Banner tone="warning" message={t("onboarding.schedule.missed")} />
      )}
      <QueryView query={availability}>
        {(data) => (
          <>
            <Card>
              <QueueSummary availability={data} />
              <ErrorBanner error={join.error} />
              {data.isOpen && (
                <Button
                  icon="videocam-outline"
                  variant={selectedSlot ? "secondary" : "primary"}
                  label={t("onboarding.schedule.join")}
                  disabled={isOffline}
                  isLoading={join.isRunning}
                  onPress={join.run}
                />
              )}
            </Card>
            <SlotPicker
              slots={data.slots}
              value={selectedSlot?.startsAt}
              onChange={(startsAt) => {
                book.clearError();
                setChosenTime(startsAt);
              }}
            />
          </>
        )}
      </QueryView>
      <WithdrawCaseButton onboarding={onboarding} />
    </Screen>
  );
}

function QueueSummary({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  const { isOpen, waitingCount } = availability;
  const openText =
    waitingCount === 0
      ? t("onboarding.schedule.nobodyWaiting")
      : t("onboarding.schedule.waiting", { count: waitingCount });
  return (
    <Stack gap="xs">
      <Row spread>
        <Text variant="section" role="heading">
          {t("onboarding.schedule.queueTitle")}
        </Text>
        <Badge
          tone={isOpen ? "positive" : "textMuted"}
          label={t(isOpen ? "onboarding.schedule.open" : "onboarding.schedule.closed")}
        />
      </Row>
      <Text variant="secondary">{isOpen ? openText : t("onboarding.schedule.closedMessage")}</Text>
      <Text variant="caption" color="textMuted">
        {t("onboarding.hours", { hours: formatOpeningHours(availability) })}
      </Text>
    </Stack>
  );
}
