import type { ScreenProps } from "@/app/navigation/definitions";
import { OtpStep } from "@/components/OtpStep";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { ApplicationTerms } from "@/components/financing/ApplicationTerms";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApplication } from "@/lib/financing/queries";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function FinancingCodeScreen({ route }: ScreenProps<"FinancingCode">) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { financingId } = route.params;
  const path = { id: financingId };
  const offer = useApplication(financingId).data;
  const resultScreen = { name: "FinancingDetail", params: { financingId } } as const;

  const action = useMoneyAction({
    subject: {
      path: "/financing/{id}",
      id: financingId,
      unexecutedStatuses: ["approved", "cancelled", "expired"],
      resultScreen,
    },
    send: (header, body: OtpProof) =>
      getData(api.POST("/financing/{id}/accept", { params: { header, path }, body })),
    onSuccess: (application) => {
      primeQuery("/financing/{id}", { path }, application);
      showResult(resultScreen);
    },
  });

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <OtpStep
      subjectKey={financingId}
      requestChallenge={() => getData(api.POST("/financing/{id}/challenge", { params: { path } }))}
      onSubmit={action.submit}
      error={action.error}
    >
      {offer && <ApplicationTerms terms={offer} isBrief />}
    </OtpStep>
  );
}
