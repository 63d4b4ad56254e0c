import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { getData } from "@/lib/api/client";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { useAction } from "@/lib/api/useAction";
import { type Attachment, uploadAttachment } from "@/lib/financing/attachments";
import { type ApplicationDetail, isUndecided } from "@/lib/financing/queries";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

import { DocumentsCard } from "./DocumentsCard";

/** Lists a submitted application's documents, and the one that staff have requested. */
export function ApplicationDocuments({ application }: { application: ApplicationDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const refreshCustomerData = useRefreshCustomerData();
  const { id, requestedDocumentKind: requestedKind, requestedDocumentNote } = application;
  const removal = useAction((documentId: string) =>
    getData(
      api.DELETE("/financing/{id}/documents/{documentId}", {
        params: { path: { id, documentId } },
      }),
    ),
  );

  async function attachDocument(attachment: Attachment) {
    // Refreshes after a failure too: the upload may have succeeded with its response lost.
    await uploadAttachment(api, id, attachment).finally(refreshCustomerData);
    showToast(t("financing.documents.attached"));
  }

  const request =
    requestedKind &&
    t("financing.documents.requested", { name: t(`financing.documents.kinds.${requestedKind}`) });
  return (
    <>
      {request && (
        <Banner
          tone="warning"
          message={[request, requestedDocumentNote].filter(Boolean).join(" ")}
        />
      )}
      <DocumentsCard
        documents={application.documents.map((document) => ({
          kind: document.kind,
          name: document.fileName,
          onRemove: isUndecided(application) ? () => removal.run(document.id) : undefined,
        }))}
        emptyHint={t("financing.documents.add")}
        requestedKind={requestedKind}
        onAttach={attachDocument}
      />
      <ErrorBanner error={removal.error} />
    </>
  );
}
