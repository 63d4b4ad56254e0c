import type { ScreenProps } from "@/app/navigation/definitions";
import { OtpStep } from "@/components/OtpStep";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useSchedule } from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";

const SCHEDULE_PATH = "/scheduled-transfers/{id}";

export function ScheduleCodeScreen({ route }: ScreenProps<"ScheduleCode">) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useSchedule(draftId).data;
  const resultScreen = {
    name: "ScheduledTransferDetail",
    params: { scheduledTransferId: draftId, isNew: true },
  } as const;

  const action = useMoneyAction({
    subject: { path: SCHEDULE_PATH, id: draftId, unexecutedStatuses: ["draft"], resultScreen },
    send: (header, proof: OtpProof) =>
      getData(
        api.POST("/scheduled-transfers", { params: { header }, body: { draftId, ...proof } }),
      ),
    onSuccess: (schedule) => {
      primeQuery(SCHEDULE_PATH, { path }, schedule);
      showResult(resultScreen);
    },
  });

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <OtpStep
      subjectKey={draftId}
      requestChallenge={() =>
        getData(api.POST("/scheduled-transfers/drafts/{id}/challenge", { params: { path } }))
      }
      onSubmit={action.submit}
      error={action.error}
    >
      {draft && <ScheduleDetails schedule={draft} isBrief />}
    </OtpStep>
  );
}
