import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import type { Application } from "@/lib/financing/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { getProductName } from "@/lib/loans/names";
import { formatIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

type Terms = Pick<
  Application,
  | "product"
  | "isCommercial"
  | "price"
  | "amount"
  | "termMonths"
  | "monthlyProfitRate"
  | "installmentAmount"
  | "totalAmount"
  | "annualCostRate"
  | "sellerName"
  | "sellerIban"
  | "income"
> &
  Partial<Pick<Application, "reference" | "goodsDescription" | "energyClass" | "ownsHome">>;

/** Lists the terms of an application or offer. With `isBrief`, the rows fit above the keyboard. */
export function ApplicationTerms({ terms, isBrief }: { terms: Terms; isBrief?: boolean }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const seller = { label: t("loans.terms.seller"), value: terms.sellerName };
  const costs = [
    { label: t("loans.terms.amount"), value: formatMoney(terms.amount, "TRY") },
    { label: t("loans.terms.installment"), value: formatMoney(terms.installmentAmount, "TRY") },
    {
      label: t("loans.terms.term"),
      value: t("loans.terms.termLength", { count: terms.termMonths }),
    },
    { label: t("loans.terms.total"), value: formatMoney(terms.totalAmount, "TRY") },
  ];
  if (isBrief) return <DetailList details={[seller, ...costs]} />;

  const { energyClass } = terms;
  const hasHousingDeclaration =
    terms.product === "housing" && energyClass !== null && energyClass !== undefined;
  return (
    <DetailList
      title={getProductName(terms, t)}
      details={[
        ...costs,
        { label: t("loans.terms.rate"), value: formatPercent(terms.monthlyProfitRate, 4) },
        { label: t("loans.terms.annualCostRate"), value: formatPercent(terms.annualCostRate) },
        { label: t("financing.form.goods"), value: terms.goodsDescription?.trim() },
        { label: t("financing.form.price"), value: formatMoney(terms.price, "TRY") },
        {
          label: t("financing.form.downPayment"),
          value: formatMoney(new Decimal(terms.price).minus(terms.amount).toFixed(2), "TRY"),
        },
        {
          label: t("financing.form.energyClass"),
          value: hasHousingDeclaration && t(`financing.form.energyClasses.${energyClass}`),
        },
        {
          label: t("financing.form.ownsHome"),
          value:
            hasHousingDeclaration && t(`financing.form.ownership.${terms.ownsHome ? "yes" : "no"}`),
        },
        seller,
        { label: t("financing.form.sellerIban"), value: formatIban(terms.sellerIban) },
        {
          label: t(terms.isCommercial ? "financing.form.companyIncome" : "financing.form.income"),
          value: formatMoney(terms.income, "TRY"),
        },
        { label: t("common.reference"), value: terms.reference },
      ]}
    />
  );
}
