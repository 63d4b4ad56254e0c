import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DraftCodeStep } from "@/components/DraftCodeStep";
import { GoldOrderDetails } from "@/components/gold/GoldOrderDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { buildRepeatRequest, useCreateGoldDraft } from "@/lib/gold/drafts";
import { useGoldOrder } from "@/lib/gold/useGoldOrder";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function GoldOrderCodeScreen({ navigation, route }: ScreenProps<"GoldOrderCode">) {
  const { t } = useTranslation();
  const createDraft = useCreateGoldDraft();
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useGoldOrder(draftId).data;

  const action = useSubjectAction(
    {
      path: "/gold-orders/{id}",
      id: draftId,
      resultScreen: {
        name: "GoldOrderDetail",
        params: { goldOrderId: draftId, isNew: true },
      },
    },
    (header, proof: OtpProof) =>
      getData(api.POST("/gold-orders", { params: { header }, body: { draftId, ...proof } })),
  );

  async function renewDraft() {
    if (!draft) return;
    const { id } = await createDraft(buildRepeatRequest(draft));
    if (navigation.isFocused()) navigation.popTo("GoldOrderReview", { draftId: id });
  }

  return (
    <DraftCodeStep
      action={action}
      renewLabel={t("common.staleDraft.renew")}
      onRenew={renewDraft}
      subjectKey={draftId}
      reviewed={draft ? { amount: draft.amount, currency: draft.currency } : null}
      requestChallenge={() =>
        getData(api.POST("/gold-orders/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <GoldOrderDetails order={draft} isBrief />}
    </DraftCodeStep>
  );
}
