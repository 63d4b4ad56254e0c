import type { ScreenProps } from "@/app/navigation/definitions";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { GoldOrderDetails } from "@/components/gold/GoldOrderDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useGoldOrder } from "@/lib/gold/useGoldOrder";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function GoldOrderCodeScreen({ route }: ScreenProps<"GoldOrderCode">) {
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

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={draftId}
      reviewed={draft ? { amount: draft.amount, currency: draft.currency } : null}
      requestChallenge={() =>
        getData(api.POST("/gold-orders/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <GoldOrderDetails order={draft} isBrief />}
    </MoneyCodeStep>
  );
}
