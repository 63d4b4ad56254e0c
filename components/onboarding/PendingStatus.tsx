import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Overline } from "@/components/Overline";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import type { Application } from "@/lib/onboarding/useApplication";

import { CaseTimeline } from "./CaseTimeline";
import { WithdrawButton } from "./WithdrawButton";

const HEADERS = {
  booked: { icon: "calendar-outline", tone: "primary" },
  queued: { icon: "people-outline", tone: "primary" },
  call_ready: { icon: "videocam-outline", tone: "positive" },
  review: { icon: "hourglass-outline", tone: "primary" },
} as const;

interface PendingStatusProps {
  application: Application;
  step: keyof typeof HEADERS;
  onReschedule: () => void;
}

export function PendingStatus({ application, step, onReschedule }: PendingStatusProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const { bookedAt, queuePosition } = application.case;

  const announceStep = useEffectEvent(() => {
    if (step === "call_ready") playResultHaptic("success");
    // Every change is also sent by SMS, so a failure here loses nothing.
    else application.enableNotifications().catch(() => undefined);
  });
  useEffect(() => announceStep(), []);

  const isWaiting = step === "booked" || step === "queued";
  return (
    <Screen
      queries={[application.query]}
      footer={
        isWaiting ? (
          <WaitingActions application={application} step={step} onReschedule={onReschedule} />
        ) : (
          <JoinCallButton application={application} isRejoin={step === "review"} />
        )
      }
    >
      <ResultHeader
        {...HEADERS[step]}
        title={t(`onboarding.pending.${step}.title`)}
        message={t(`onboarding.pending.${step}.message`)}
      />
      {step === "booked" && bookedAt && (
        <Figure label={formatDay(bookedAt)} value={formatDate(bookedAt, "time")} />
      )}
      {queuePosition !== null && (
        <Figure label={t("onboarding.pending.position")} value={String(queuePosition)} />
      )}
      <Row spread>
        <Overline>{t("onboarding.status.title")}</Overline>
        <Badge tone="warning" label={t("onboarding.status.pending")} />
      </Row>
      <CaseTimeline step={step} />
      {isWaiting && <WithdrawButton application={application} />}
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

function JoinCallButton({
  application,
  isRejoin,
}: {
  application: Application;
  isRejoin: boolean;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const open = useAction(application.openCall);
  return (
    <>
      <ErrorBanner error={open.error} />
      <Button
        icon="videocam-outline"
        variant={isRejoin ? "secondary" : "primary"}
        label={t(isRejoin ? "onboarding.pending.rejoin" : "onboarding.pending.join")}
        disabled={isOffline}
        isLoading={open.isRunning}
        onPress={open.run}
      />
    </>
  );
}

function WaitingActions({
  application,
  step,
  onReschedule,
}: PendingStatusProps & { step: "booked" | "queued" }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useAction(application.cancelCall, { changesData: false });
  return (
    <>
      <ButtonRow>
        <Button
          fill
          variant="secondary"
          label={t(`onboarding.pending.${step}.cancel`)}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          variant="secondary"
          label={t(`onboarding.pending.${step}.reschedule`)}
          onPress={onReschedule}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`onboarding.pending.${step}.cancelTitle`)}
        message={t("onboarding.pending.cancelMessage")}
        error={cancel.error}
        confirm={{
          variant: "danger",
          label: t(`onboarding.pending.${step}.cancelConfirm`),
          isLoading: cancel.isRunning,
          onPress: cancel.run,
        }}
      />
    </>
  );
}
