import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { useFormat } from "@/lib/i18n/useFormat";
import { getInstallmentRangeName, getProductName } from "@/lib/loans/names";
import { type Repayment, useLoan } from "@/lib/loans/queries";

/** Lists a repayment's details on its review step and its receipt. */
export function RepaymentDetails({ repayment }: { repayment: Repayment }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const loan = useLoan(repayment.loanId).data;
  const accountLabel = useAccountLabel(repayment.accountId);
  const isSubmitted = repayment.status !== "draft";
  return (
    <DetailList
      details={[
        { label: t("loans.repayment.rejectReason"), value: repayment.rejectReason },
        { label: t("loans.repayment.financing"), value: loan && getProductName(loan, t) },
        {
          label: t("loans.repayment.kind"),
          value: repayment.kind !== "installments" && t(`loans.repayment.kinds.${repayment.kind}`),
        },
        { label: t("loans.terms.seller"), value: loan?.sellerName },
        { label: t("loans.repayment.installments"), value: getInstallmentRangeName(repayment, t) },
        { label: t("loans.terms.principal"), value: formatMoney(repayment.principal, "TRY") },
        { label: t("loans.terms.profit"), value: formatMoney(repayment.profit, "TRY") },
        { label: t("loans.terms.tax"), value: formatMoney(repayment.tax, "TRY") },
        { label: t("common.account"), value: accountLabel },
        {
          label: t("common.date"),
          value: isSubmitted && formatDate(repayment.paidAt ?? repayment.createdAt, "dateTime"),
        },
        { label: t("common.reference"), value: isSubmitted && repayment.reference },
      ]}
    />
  );
}
