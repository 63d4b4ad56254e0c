import type { ScreenProps } from "@/app/navigation/definitions";
import { OtpStep } from "@/components/OtpStep";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { BulkTotals } from "@/components/bulk/BulkTotals";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useBulkPayment } from "@/lib/bulk/queries";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function BulkPaymentCodeScreen({ route: { params } }: ScreenProps<"BulkPaymentCode">) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const path = { id: params.bulkPaymentId };
  const draft = useBulkPayment(path.id).data;
  const resultScreen = { name: "BulkPaymentDetail", params } as const;

  const action = useMoneyAction({
    subject: {
      path: "/bulk-payments/{id}",
      id: path.id,
      unexecutedStatuses: ["draft"],
      resultScreen,
    },
    send: (header, body: OtpProof) =>
      getData(api.POST("/bulk-payments/{id}/submit", { params: { header, path }, body })),
    onSuccess: (submitted) => {
      primeQuery("/bulk-payments/{id}", { path }, submitted);
      showResult(resultScreen);
    },
  });

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <OtpStep
      subjectKey={path.id}
      requestChallenge={() =>
        getData(api.POST("/bulk-payments/{id}/challenge", { params: { path } }))
      }
      onSubmit={action.submit}
      error={action.error}
    >
      {draft && <BulkTotals bulkPayment={draft} />}
    </OtpStep>
  );
}
