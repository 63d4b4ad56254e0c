import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DraftCodeStep } from "@/components/DraftCodeStep";
import { DuplicateNotice } from "@/components/bulk/BulkNotices";
import { BulkTotals } from "@/components/bulk/BulkTotals";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useBulkPayment } from "@/lib/bulk/queries";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function BulkPaymentCodeScreen({
  navigation,
  route: { params },
}: ScreenProps<"BulkPaymentCode">) {
  const { t } = useTranslation();
  const api = useApi();
  const path = { id: params.bulkPaymentId };
  const draft = useBulkPayment(path.id).data;

  const action = useSubjectAction(
    {
      path: "/bulk-payments/{id}",
      id: path.id,
      resultScreen: { name: "BulkPaymentDetail", params },
    },
    (header, body: OtpProof) =>
      getData(api.POST("/bulk-payments/{id}/submit", { params: { header, path }, body })),
  );

  return (
    <DraftCodeStep
      action={action}
      subjectKey={`${path.id}/${draft?.editCount ?? 0}`}
      reviewed={draft ? { amount: draft.amount, currency: draft.currency } : null}
      renewLabel={t("bulk.uploadAgain")}
      onRenew={() => navigation.popTo("BulkPayments")}
      requestChallenge={() =>
        getData(api.POST("/bulk-payments/{id}/challenge", { params: { path } }))
      }
    >
      {draft && <DuplicateNotice bulkPayment={draft} />}
      {draft && <BulkTotals bulkPayment={draft} />}
    </DraftCodeStep>
  );
}
