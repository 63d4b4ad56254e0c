import type { ScreenProps } from "@/app/navigation/definitions";
import { OtpStep } from "@/components/OtpStep";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { GoldOrderDetails } from "@/components/gold/GoldOrderDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useGoldOrder } from "@/lib/gold/useGoldOrder";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function GoldOrderCodeScreen({ route }: ScreenProps<"GoldOrderCode">) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useGoldOrder(draftId).data;
  const resultScreen = {
    name: "GoldOrderDetail",
    params: { goldOrderId: draftId, isNew: true },
  } as const;

  const action = useMoneyAction({
    subject: {
      path: "/gold-orders/{id}",
      id: draftId,
      unexecutedStatuses: ["draft"],
      resultScreen,
    },
    send: (header, proof: OtpProof) =>
      getData(api.POST("/gold-orders", { params: { header }, body: { draftId, ...proof } })),
    onSuccess: (order) => {
      primeQuery("/gold-orders/{id}", { path }, order);
      showResult(resultScreen);
    },
  });

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <OtpStep
      subjectKey={draftId}
      requestChallenge={() =>
        getData(api.POST("/gold-orders/drafts/{id}/challenge", { params: { path } }))
      }
      onSubmit={action.submit}
      error={action.error}
    >
      {draft && <GoldOrderDetails order={draft} isBrief />}
    </OtpStep>
  );
}
