import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import type { LoanDetail } from "@/lib/loans/queries";

export function LoanTerms({ loan }: { loan: LoanDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const navigation = useNavigation();
  const { financingId } = loan;
  return (
    <>
      {financingId && (
        <ListCard>
          <ListRow
            icon="document-text-outline"
            title={t("loans.documents.contract")}
            onPress={() => navigation.navigate("FinancingContract", { financingId })}
          />
          <ListRow
            icon="attach-outline"
            title={t("loans.detail.application")}
            onPress={() => navigation.navigate("FinancingDetail", { financingId })}
          />
        </ListCard>
      )}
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
          { label: t("loans.detail.closedAt"), value: loan.closedAt && formatDate(loan.closedAt) },
          { label: t("common.reference"), value: loan.reference },
        ]}
      />
    </>
  );
}
