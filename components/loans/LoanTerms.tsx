import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useFormat } from "@/lib/i18n/useFormat";
import type { LoanDetail } from "@/lib/loans/queries";

export function LoanTerms({ loan }: { loan: LoanDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  return (
    <DetailList
      details={[
        { label: t("loans.terms.amount"), value: formatMoney(loan.principal, "TRY") },
        {
          label: t("loans.terms.term"),
          value: t("loans.terms.termLength", { count: loan.termMonths }),
        },
        { label: t("loans.terms.rate"), value: formatPercent(loan.monthlyProfitRate, 4) },
        { label: t("loans.terms.total"), value: formatMoney(loan.totalAmount, "TRY") },
        { label: t("loans.detail.unpaid"), value: formatMoney(loan.unpaidAmount, "TRY") },
        { label: t("loans.detail.openedAt"), value: formatDate(loan.createdAt) },
        { label: t("common.reference"), value: loan.reference },
      ]}
    />
  );
}
