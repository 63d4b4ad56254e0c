import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { QueryView } from "@/components/QueryView";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SelectField } from "@/components/SelectField";
import { Skeleton } from "@/components/Skeleton";
import { useBranches } from "@/lib/accounts/useBranches";
import type { Schemas } from "@/lib/api/types";
import { size } from "@/styles/tokens";

const DELIVERIES = ["branch", "address"] as const;
const MIN_ADDRESS_LENGTH = 10;
const MAX_ADDRESS_LENGTH = 200;

export interface DeliveryValues {
  delivery: Schemas["GoldDelivery"];
  branchId: string;
  city: string;
  address: string;
}

export function DeliveryFields({ control }: { control: Control<DeliveryValues> }) {
  const { t } = useTranslation();
  const branches = useBranches();
  const { field: delivery } = useController({ control, name: "delivery" });
  const isToBranch = delivery.value === "branch";
  const branch = useController({
    control,
    name: "branchId",
    rules: { validate: (id, values) => values.delivery !== "branch" || id !== "" },
  });
  const city = useController({
    control,
    name: "city",
    rules: { validate: (name, values) => values.delivery !== "address" || name !== "" },
  });

  return (
    <Card>
      <SegmentedControl
        options={DELIVERIES.map((value) => ({ value, label: t(`gold.deliveries.${value}`) }))}
        value={delivery.value}
        onChange={delivery.onChange}
      />
      <QueryView isInline query={branches} skeleton={<Skeleton height={size.control} />}>
        {(items) =>
          isToBranch ? (
            <SelectField
              key="branch"
              label={t("gold.form.branch")}
              options={items.map((item) => ({
                value: item.id,
                title: item.name,
                subtitle: `${item.address}, ${item.city}`,
              }))}
              value={branch.field.value}
              onChange={branch.field.onChange}
              error={branch.fieldState.error && t("gold.form.branchRequired")}
            />
          ) : (
            <SelectField
              key="city"
              label={t("gold.form.city")}
              options={listCities(items).map((name) => ({ value: name, title: name }))}
              value={city.field.value}
              onChange={city.field.onChange}
              error={city.fieldState.error && t("gold.form.cityRequired")}
            />
          )
        }
      </QueryView>
      {!isToBranch && (
        <FormTextField
          control={control}
          name="address"
          label={t("gold.form.address")}
          hint={t("gold.form.addressHint")}
          autoComplete="street-address"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_ADDRESS_LENGTH}
          validate={(text) =>
            text.replace(/\s+/g, " ").trim().length < MIN_ADDRESS_LENGTH
              ? t("gold.form.addressTooShort")
              : undefined
          }
        />
      )}
    </Card>
  );
}

/** Returns the cities that have a branch, because couriers deliver only within those. */
function listCities(branches: Schemas["BranchResponse"][]): string[] {
  return [...new Set(branches.map((branch) => branch.city))].sort(new Intl.Collator("tr").compare);
}
