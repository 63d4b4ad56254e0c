import type { ScreenProps } from "@/app/navigation/definitions";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import { ApplicationTerms } from "@/components/financing/ApplicationTerms";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useApplication } from "@/lib/financing/queries";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function FinancingCodeScreen({ route }: ScreenProps<"FinancingCode">) {
  const api = useApi();
  const { financingId, collectionAccountId } = route.params;
  const collection = { collectionAccountId, collectAutomatically: collectionAccountId !== null };
  const path = { id: financingId };
  const offer = useApplication(financingId).data;

  const action = useSubjectAction(
    {
      path: "/financing/{id}",
      id: financingId,
      resultScreen: { name: "FinancingDetail", params: { financingId } },
    },
    (header, proof: OtpProof) =>
      getData(
        api.POST("/financing/{id}/accept", {
          params: { header, path },
          body: { ...proof, ...collection },
        }),
      ),
  );

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={financingId}
      reviewed={
        offer
          ? {
              amount: offer.amount,
              currency: "TRY",
              recipient: offer.sellerName,
              iban: offer.sellerIban,
            }
          : null
      }
      requestChallenge={() => getData(api.POST("/financing/{id}/challenge", { params: { path } }))}
    >
      {offer && <ApplicationTerms terms={offer} isBrief />}
    </MoneyCodeStep>
  );
}
