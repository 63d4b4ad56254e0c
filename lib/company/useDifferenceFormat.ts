import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatPhone } from "@/utils/phone";

import type { Role } from "./users";

export type Difference = Schemas["Difference"];

/** Returns a function that formats a difference, as in `Daily limit` and `₺10.00 → No limit`. */
export function useDifferenceFormat() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function formatValue({ field, currency }: Difference, value: string): string {
    if (field === "name") return value;
    if (field === "phone") return formatPhone(value);
    if (field === "role") return t(`common.roles.${value as Role}`);
    if (field === "is_active")
      return t(`company.differences.${value === "true" ? "opened" : "closed"}`);
    if (value === "unlimited") return t("company.form.noLimit");
    if (value === "true" || value === "false") return t(`company.differences.values.${value}`);
    return currency ? formatMoney(value, currency) : value;
  }

  return (difference: Difference) => {
    const { field, before, after } = difference;
    // Omits the previous value of a boolean, which the new value implies.
    const values =
      before === null || before === "true" || before === "false" ? [after] : [before, after];
    return {
      label: t(`company.differences.fields.${field}`),
      value: values.map((value) => formatValue(difference, value)).join(" → "),
    };
  };
}
