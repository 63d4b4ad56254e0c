import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import type { UserFormValues } from "@/lib/company/userForm";

export function SalaryRightField({ control }: { control: Control<UserFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "canViewSalaries" });
  return (
    <ListCard>
      <SwitchRow
        icon="lock-closed-outline"
        title={t("company.differences.fields.can_view_salaries")}
        subtitle={t("company.form.salariesHint")}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
