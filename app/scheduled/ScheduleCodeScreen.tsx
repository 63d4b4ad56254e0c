import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DraftCodeStep } from "@/components/DraftCodeStep";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import {
  getScheduleInputs,
  useCreateScheduleDraft,
  useSchedule,
} from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";

export function ScheduleCodeScreen({ navigation, route }: ScreenProps<"ScheduleCode">) {
  const { t } = useTranslation();
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useSchedule(draftId).data;
  const createDraft = useCreateScheduleDraft();

  const action = useSubjectAction(
    {
      path: "/scheduled-transfers/{id}",
      id: draftId,
      resultScreen: {
        name: "ScheduledTransferDetail",
        params: { scheduledTransferId: draftId, result: "created" },
      },
    },
    (header, proof: OtpProof) =>
      getData(
        api.POST("/scheduled-transfers", { params: { header }, body: { draftId, ...proof } }),
      ),
  );

  async function renewDraft() {
    if (!draft) return;
    const { id } = await createDraft(getScheduleInputs(draft));
    if (navigation.isFocused())
      navigation.popTo("ScheduleReview", { draftId: id }, { merge: true });
  }

  return (
    <DraftCodeStep
      action={action}
      subjectKey={draftId}
      reviewed={draft ? { ...draft, recipient: draft.toName, iban: draft.toIban } : null}
      renewLabel={t("common.staleDraft.renew")}
      onRenew={renewDraft}
      requestChallenge={() =>
        getData(api.POST("/scheduled-transfers/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <ScheduleDetails schedule={draft} isBrief />}
    </DraftCodeStep>
  );
}
