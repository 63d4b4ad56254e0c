import type { ScreenProps } from "@/app/navigation/definitions";
import { OtpStep } from "@/components/OtpStep";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { useTransfer } from "@/lib/transfers/useTransfer";

export function TransferCodeScreen({ route }: ScreenProps<"TransferCode">) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { draftId } = route.params;
  const path = { id: draftId };
  const draft = useTransfer(draftId).data;
  const resultScreen = { name: "TransferReceipt", params: { transferId: draftId } } as const;

  const action = useMoneyAction({
    subject: { path: "/transfers/{id}", id: draftId, unexecutedStatuses: ["draft"], resultScreen },
    send: (header, proof: OtpProof) =>
      getData(api.POST("/transfers", { params: { header }, body: { draftId, ...proof } })),
    onSuccess: (transfer) => {
      // Without a response, the cached draft must not be shown as the receipt.
      primeQuery("/transfers/{id}", { path }, transfer && draft && { ...draft, ...transfer });
      showResult(resultScreen);
    },
  });

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <OtpStep
      subjectKey={draftId}
      requestChallenge={() =>
        getData(api.POST("/transfers/drafts/{id}/challenge", { params: { path } }))
      }
      onSubmit={action.submit}
      error={action.error}
    >
      {draft && <TransferDetails transfer={draft} isBrief />}
    </OtpStep>
  );
}
