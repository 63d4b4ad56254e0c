import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { LegalDocumentView } from "@/components/loans/LegalDocumentView";
import { ShareDocumentButton } from "@/components/loans/ShareDocumentButton";
import { useClosureLetter } from "@/lib/loans/queries";

export function ClosureLetterScreen({ route }: ScreenProps<"ClosureLetter">) {
  const { t } = useTranslation();
  const query = useClosureLetter(route.params.loanId);
  const footer = query.data && (
    <ShareDocumentButton
      document={query.data}
      fileName={t("loans.documents.closureLetterFileName")}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>{(letter) => <LegalDocumentView document={letter} />}</QueryView>
    </Screen>
  );
}
