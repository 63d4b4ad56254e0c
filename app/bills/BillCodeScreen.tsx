import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DraftCodeStep } from "@/components/DraftCodeStep";
import { BillPaymentDetails } from "@/components/bills/BillPaymentDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { buildRepeatRequest, useBillPayment, useCreateBillDraft } from "@/lib/bills/queries";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function BillCodeScreen({ navigation, route }: ScreenProps<"BillCode">) {
  const { t } = useTranslation();
  const api = useApi();
  const createDraft = useCreateBillDraft();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useBillPayment(draftId).data;

  const action = useSubjectAction(
    {
      path: "/bill-payments/{id}",
      id: draftId,
      resultScreen: { name: "BillReceipt", params: { paymentId: draftId } },
    },
    (header, proof: OtpProof) =>
      getData(api.POST("/bill-payments", { params: { header }, body: { draftId, ...proof } })),
  );

  async function renewDraft() {
    if (!draft) return;
    const { id } = await createDraft(buildRepeatRequest(draft));
    if (navigation.isFocused()) navigation.popTo("BillReview", { draftId: id });
  }

  return (
    <DraftCodeStep
      action={action}
      renewLabel={t("common.staleDraft.renew")}
      onRenew={renewDraft}
      subjectKey={draftId}
      reviewed={
        draft ? { amount: draft.amount, currency: "TRY", recipient: draft.billerName } : null
      }
      requestChallenge={() =>
        getData(api.POST("/bill-payments/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <BillPaymentDetails payment={draft} isBrief />}
    </DraftCodeStep>
  );
}
