import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DraftCodeStep } from "@/components/DraftCodeStep";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";
import { getDraftInputs, useCreateTransferDraft, useTransfer } from "@/lib/transfers/useTransfer";

export function TransferCodeScreen({ navigation, route }: ScreenProps<"TransferCode">) {
  const { t } = useTranslation();
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useTransfer(draftId).data;
  const createDraft = useCreateTransferDraft();

  const action = useSubjectAction(
    {
      path: "/transfers/{id}",
      id: draftId,
      resultScreen: { name: "TransferReceipt", params: { transferId: draftId } },
    },
    (header, proof: OtpProof) =>
      getData(api.POST("/transfers", { params: { header }, body: { draftId, ...proof } })),
  );

  async function renewDraft() {
    if (!draft) return;
    const { id } = await createDraft(getDraftInputs(draft));
    if (navigation.isFocused())
      navigation.popTo("TransferReview", { draftId: id }, { merge: true });
  }

  return (
    <DraftCodeStep
      action={action}
      subjectKey={draftId}
      reviewed={draft ? { ...draft, recipient: draft.toName, iban: draft.toIban } : null}
      renewLabel={t("common.staleDraft.renew")}
      onRenew={renewDraft}
      requestChallenge={() =>
        getData(api.POST("/transfers/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <TransferDetails transfer={draft} isBrief />}
    </DraftCodeStep>
  );
}
