import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { SwitchRow } from "@/components/SwitchRow";
import type { UserPreview, WaitingPayment } from "@/lib/company/useUserPreview";
import type { UserSubmission, UserSubmissionFlow } from "@/lib/company/useUserSubmission";
import { useFormat } from "@/lib/i18n/useFormat";
import { useStepBack } from "@/lib/navigation";

interface WaitingPaymentsStepProps {
  flow: UserSubmissionFlow;
  submission: UserSubmission;
  preview: UserPreview;
}

/** Lists the payments that a user change would stop. The admin selects which ones to take over. */
export function WaitingPaymentsStep({ flow, submission, preview }: WaitingPaymentsStepProps) {
  const { t } = useTranslation();
  const [takeOverIds, setTakeOverIds] = useState<string[]>([]);
  useStepBack(true, flow.leaveStep);

  function changeTakeOver(subjectId: string, isTakenOver: boolean) {
    const otherIds = takeOverIds.filter((id) => id !== subjectId);
    setTakeOverIds(isTakenOver ? [...otherIds, subjectId] : otherIds);
  }

  function submitChoices() {
    const { userId, body } = submission;
    if (userId) void flow.sending.run({ userId, body: { ...body, takeOverIds } }, preview);
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={flow.sending.error} />
          <MoneyButton
            label={t("common.continue")}
            isLoading={flow.sending.isRunning}
            onPress={submitChoices}
          />
        </>
      }
    >
      <StepHeading
        title={t("company.waiting.title")}
        message={t("company.waiting.message", { name: submission.body.name })}
      />
      {preview.waitingPayments.map((payment) => (
        <WaitingPaymentCard
          key={payment.subjectId}
          payment={payment}
          isTakenOver={takeOverIds.includes(payment.subjectId)}
          onChange={(isTakenOver) => changeTakeOver(payment.subjectId, isTakenOver)}
        />
      ))}
    </Screen>
  );
}

interface WaitingPaymentCardProps {
  payment: WaitingPayment;
  isTakenOver: boolean;
  onChange: (isTakenOver: boolean) => void;
}

function WaitingPaymentCard({ payment, isTakenOver, onChange }: WaitingPaymentCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { kind, dueDate, canTakeOver } = payment;
  const choice = isTakenOver ? "continues" : "stops";
  return (
    <ListCard>
      <ListRow
        title={payment.counterparty}
        subtitle={[t(`company.waiting.kinds.${kind}`), dueDate && formatDate(dueDate, "dayMonth")]
          .filter(Boolean)
          .join(" · ")}
        value={formatMoney(payment.amount, payment.currency)}
      />
      <SwitchRow
        title={t("company.waiting.takeOver")}
        subtitle={t(`company.waiting.${canTakeOver ? choice : "cannotTakeOver"}`)}
        isOn={isTakenOver}
        disabled={!canTakeOver}
        onChange={onChange}
      />
    </ListCard>
  );
}
