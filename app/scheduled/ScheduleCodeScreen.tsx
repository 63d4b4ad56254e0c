import type { ScreenProps } from "@/app/navigation/definitions";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useSchedule } from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";

export function ScheduleCodeScreen({ route }: ScreenProps<"ScheduleCode">) {
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useSchedule(draftId).data;

  const action = useSubjectAction(
    {
      path: "/scheduled-transfers/{id}",
      id: draftId,
      unexecutedStatuses: ["draft"],
      resultScreen: {
        name: "ScheduledTransferDetail",
        params: { scheduledTransferId: draftId, isNew: true },
      },
    },
    (header, proof: OtpProof) =>
      getData(
        api.POST("/scheduled-transfers", { params: { header }, body: { draftId, ...proof } }),
      ),
  );

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={draftId}
      requestChallenge={() =>
        getData(api.POST("/scheduled-transfers/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <ScheduleDetails schedule={draft} isBrief />}
    </MoneyCodeStep>
  );
}
