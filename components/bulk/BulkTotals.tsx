import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import type { BulkPayment } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";

export function BulkTotals({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormat();
  const { currency, paymentDate } = bulkPayment;
  const accountLabel = useAccountLabel(bulkPayment.accountId);
  return (
    <DetailList
      details={[
        { label: t("bulk.source"), value: accountLabel },
        { label: t("bulk.kind"), value: bulkPayment.isPayroll && t("bulk.options.payroll") },
        { label: t("bulk.paymentDate"), value: paymentDate && formatDate(paymentDate, "longDate") },
        { label: t("bulk.paymentCount"), value: formatNumber(String(bulkPayment.paymentCount), 0) },
        { label: t("common.amount"), value: formatMoney(bulkPayment.amount, currency) },
        { label: t("bulk.fees"), value: formatMoney(bulkPayment.fee, currency) },
        { label: t("common.total"), value: formatMoney(bulkPayment.total, currency) },
        {
          label: t("common.reference"),
          value: bulkPayment.status !== "draft" && bulkPayment.reference,
        },
      ]}
    />
  );
}
