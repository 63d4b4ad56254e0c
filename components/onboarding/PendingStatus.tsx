import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Overline } from "@/components/Overline";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { playResultHaptic } from "@/lib/haptics";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";
import { space } from "@/styles/tokens";

import { JoinCallButton, WaitingActions } from "./CallActions";
import { CaseTimeline } from "./CaseTimeline";
import { WithdrawCaseButton } from "./WithdrawCaseButton";

const HEADERS = {
  booked: { icon: "calendar-outline", tone: "primary" },
  queued: { icon: "people-outline", tone: "primary" },
  call_ready: { icon: "videocam-outline", tone: "positive" },
  review: { icon: "hourglass-outline", tone: "primary" },
  second_review: { icon: "shield-checkmark-outline", tone: "primary" },
} as const;

interface PendingStatusProps {
  onboarding: Onboarding;
  step: keyof typeof HEADERS;
  onReschedule: () => void;
}

export function PendingStatus({ onboarding, step, onReschedule }: PendingStatusProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const { bookedAt, queuePosition } = onboarding.case;

  const handleStepEntered = useEffectEvent(() => {
    if (step === "call_ready") playResultHaptic("success");
    // A failed push registration is ignored, because every update is also sent by SMS.
    else onboarding.enableNotifications().catch(() => undefined);
  });
  useEffect(() => handleStepEntered(), []);

  const isWaiting = step === "booked" || step === "queued";
  return (
    <Screen
      queries={[onboarding.query]}
      footer={
        isWaiting ? (
          <WaitingActions onboarding={onboarding} step={step} onReschedule={onReschedule} />
        ) : (
          step !== "second_review" && (
            <JoinCallButton onboarding={onboarding} isRejoin={step === "review"} />
          )
        )
      }
    >
      <ResultHeader
        {...HEADERS[step]}
        title={t(`onboarding.pending.${step}.title`)}
        message={t(`onboarding.pending.${step}.message`)}
      >
        {step !== "call_ready" && (
          <View style={styles.badge}>
            <Badge tone="warning" label={t("onboarding.status.pending")} />
          </View>
        )}
      </ResultHeader>
      {step === "booked" && bookedAt && (
        <Figure label={formatDay(bookedAt)} value={formatDate(bookedAt, "time")} />
      )}
      {queuePosition !== null && (
        <Figure label={t("onboarding.pending.position")} value={String(queuePosition)} />
      )}
      <CaseTimeline step={step} purpose={onboarding.case.purpose} />
      {isWaiting && <WithdrawCaseButton onboarding={onboarding} />}
    </Screen>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible aria-live="polite" aria-label={`${label}: ${value}`}>
      <Stack>
        <Overline align="center">{label}</Overline>
        <Text variant="amount" align="center" tabular>
          {value}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: space.sm } });
