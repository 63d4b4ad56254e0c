import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { BulkRowForm } from "@/components/bulk/BulkRowForm";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { getRowTransferStatus, useBulkPayment } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatIban } from "@/utils/iban";

/**
 * Shows row `number`. For a draft it shows the edit form, which adds the row if it does not exist.
 */
export function BulkRowScreen({ navigation, route }: ScreenProps<"BulkRow">) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { bulkPaymentId, number } = route.params;
  const file = useBulkPayment(bulkPaymentId);
  const page = useApiQuery("/bulk-payments/{id}/rows", {
    path: { id: bulkPaymentId },
    query: { cursor: String(number - 1), limit: 1 },
  });
  const row = page.data?.items.find((item) => item.number === number);

  if (file.data?.status === "draft" && page.data) {
    return <BulkRowForm draft={file.data} number={number} row={row} />;
  }
  if (!file.data || !row) {
    return (
      <Screen queries={[file, page]}>
        <QueryView<unknown> query={file.data ? page : file}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { fileName, paymentDate, status } = file.data;
  const { transferId } = row;
  const transferStatus = getRowTransferStatus(row);
  return (
    <Screen
      queries={[file, page]}
      footer={
        transferId && (
          <Button
            variant="secondary"
            icon="receipt-outline"
            label={t("bulk.row.receipt")}
            onPress={() => navigation.navigate("TransferReceipt", { transferId })}
          />
        )
      }
    >
      {row.amount && <LargeAmount amount={row.amount} currency={file.data.currency} />}
      {row.problem && <Banner tone="negative" message={t(`bulk.problems.${row.problem}`)} />}
      <DetailList
        details={[
          { label: t("bulk.fields.name"), value: row.name },
          { label: t("bulk.fields.iban"), value: formatIban(row.iban) },
          { label: t("bulk.fields.description"), value: row.description },
          { label: t("bulk.title"), value: fileName },
          { label: t("bulk.row.number"), value: formatNumber(String(number), 0) },
          {
            label: t("bulk.paymentDate"),
            value: paymentDate && formatDate(paymentDate, "longDate"),
          },
          {
            label: t("bulk.row.status"),
            value: transferStatus
              ? t(`transfers.statuses.${transferStatus}`)
              : !row.problem && t(`bulk.statuses.${status}`),
          },
        ]}
      />
    </Screen>
  );
}
