import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { useSavingFormat } from "@/lib/saving/useSavingFormat";
import type { SavingOrderRequest, SavingPlan } from "@/lib/saving/useSavingOrders";
import { type Currency, Decimal } from "@/utils/money";

/** Explains why the next run would be skipped, or would wait for approval. */
export function PlanNotices({ plan }: { plan: SavingPlan }) {
  const { t } = useTranslation();
  return (
    <>
      {plan.estimate.isAboveMaxPrice && (
        <Banner tone="warning" message={t("saving.notices.aboveMaxPrice")} />
      )}
      {plan.willNeedApproval && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t("saving.notices.needsApproval")}
        />
      )}
    </>
  );
}

export function PlanDetails({ plan, currency }: { plan: SavingPlan; currency: Currency }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { formatQuantity } = useTradeFormat();
  const { formatPrice } = useSavingFormat();
  const { estimate, estimatedGoalDate } = plan;
  return (
    <DetailList
      title={t("saving.plan.title")}
      details={[
        { label: t("saving.plan.price"), value: formatPrice(estimate.price, currency) },
        { label: t("saving.plan.quantity"), value: formatQuantity(estimate.quantity, currency) },
        {
          label: t("saving.plan.tax"),
          value: !new Decimal(estimate.tax).isZero() && formatMoney(estimate.tax, "TRY"),
        },
        { label: t("saving.plan.total"), value: formatMoney(estimate.total, "TRY") },
        {
          label: t("saving.plan.goalDate"),
          value: estimatedGoalDate && formatDate(estimatedGoalDate, "longDate"),
        },
      ]}
    />
  );
}

interface TermsDetailsProps {
  terms: SavingOrderRequest;
  currency: Currency;
  nextDate?: string | null;
}

export function TermsDetails({ terms, currency, nextDate }: TermsDetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatQuantity } = useTradeFormat();
  const { formatPrice, formatRunSize } = useSavingFormat();
  const sourceLabel = useAccountLabel(terms.fromAccountId);
  const targetLabel = useAccountLabel(terms.toAccountId);
  const { maxPrice, goalQuantity } = terms;
  return (
    <DetailList
      details={[
        { label: t("saving.terms.name"), value: terms.name },
        {
          label: t(`saving.frequencies.${terms.frequency}`),
          value: formatRunSize(terms, currency),
        },
        {
          label: t(nextDate ? "saving.terms.nextDate" : "saving.terms.startDate"),
          value: formatDate(nextDate ?? terms.startDate, "longDate"),
        },
        { label: t("saving.terms.maxPrice"), value: maxPrice && formatPrice(maxPrice, currency) },
        {
          label: t("saving.terms.goal"),
          value: goalQuantity && formatQuantity(goalQuantity, currency),
        },
        { label: t("saving.terms.source"), value: sourceLabel },
        { label: t("saving.terms.target"), value: targetLabel },
      ]}
    />
  );
}
