import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { buildLegalDocumentHtml } from "@/lib/loans/legalDocumentHtml";
import type { LegalDocument } from "@/lib/loans/queries";
import { useDevice } from "@/lib/services";
import { sharePdf } from "@/lib/sharing";

interface ShareDocumentButtonProps {
  document: LegalDocument;
  /** The document's reference is appended to it. */
  fileName: string;
}

export function ShareDocumentButton({ document, fileName }: ShareDocumentButtonProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const device = useDevice();
  const sharing = useAction(
    () =>
      sharePdf(
        device,
        `${fileName}_${document.reference}`,
        buildLegalDocumentHtml(document, t, language),
      ),
    { changesData: false },
  );
  return (
    <>
      <ErrorBanner error={sharing.error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("loans.documents.share")}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );
}
