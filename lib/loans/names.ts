import type { TFunction } from "i18next";

import type { Loan, Repayment } from "./queries";

export function getProductName(
  { product, isCommercial }: Pick<Loan, "product" | "isCommercial">,
  t: TFunction,
): string {
  return t(`loans.${isCommercial ? "commercialProducts" : "products"}.${product}`);
}

export function getInstallmentRangeName(
  range: Pick<Repayment, "firstInstallmentNumber" | "installmentCount">,
  t: TFunction,
): string {
  const first = range.firstInstallmentNumber;
  const last = first + range.installmentCount - 1;
  return last === first
    ? t("loans.installmentNumber", { number: first })
    : t("loans.installmentRange", { first, last });
}
