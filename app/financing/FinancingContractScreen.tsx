import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { OfferAcceptance } from "@/components/financing/OfferAcceptance";
import { LegalDocumentView } from "@/components/loans/LegalDocumentView";
import { ShareDocumentButton } from "@/components/loans/ShareDocumentButton";
import { type Contract, useApplication, useContract } from "@/lib/financing/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";

export function FinancingContractScreen({ route }: ScreenProps<"FinancingContract">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { financingId } = route.params;
  const query = useContract(financingId);
  const application = useApplication(financingId);
  const canAccept = useCapability("accept_financing") && application.data?.status === "approved";

  function addAcceptanceFacts(contract: Contract): Contract {
    if (contract.acceptedAt === null) return contract;
    const facts = [
      {
        label: t("financing.contract.acceptedAt"),
        value: formatDate(contract.acceptedAt, "dateTime"),
      },
      {
        label: t("financing.contract.fingerprint"),
        value: contract.contentHash.replace(/(.{8})(?=.)/g, "$1 "),
      },
    ];
    return { ...contract, facts: [...contract.facts, ...facts] };
  }

  const contract = query.data && addAcceptanceFacts(query.data);
  const footer = contract && (
    <ShareDocumentButton document={contract} fileName={t("financing.contract.fileName")} />
  );
  return (
    <Screen queries={[query, application]} footer={footer}>
      <QueryView query={{ ...query, data: contract }}>
        {(document) => (
          <>
            {canAccept && <Banner message={t("financing.contract.instruction")} />}
            <LegalDocumentView document={document} />
            {canAccept && <OfferAcceptance financingId={financingId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
