import type { ScreenProps } from "@/app/navigation/definitions";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";
import { useTransfer } from "@/lib/transfers/useTransfer";

export function TransferCodeScreen({ route }: ScreenProps<"TransferCode">) {
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useTransfer(draftId).data;

  const action = useSubjectAction(
    {
      path: "/transfers/{id}",
      id: draftId,
      unexecutedStatuses: ["draft"],
      resultScreen: { name: "TransferReceipt", params: { transferId: draftId } },
    },
    async (header, proof: OtpProof) => {
      const body = { draftId, ...proof };
      // The response lacks the details that only a read of the transfer returns.
      return { ...draft, ...(await getData(api.POST("/transfers", { params: { header }, body }))) };
    },
  );

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={draftId}
      requestChallenge={() =>
        getData(api.POST("/transfers/drafts/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <TransferDetails transfer={draft} isBrief />}
    </MoneyCodeStep>
  );
}
