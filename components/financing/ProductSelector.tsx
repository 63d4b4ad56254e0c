import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import type { Product } from "@/lib/financing/queries";
import { useIsCommercial } from "@/lib/financing/useApplicationForm";

const PRODUCTS: Product[] = ["general_goods", "vehicle", "housing"];

export function ProductSelector(props: { value: Product; onChange: (product: Product) => void }) {
  const { t } = useTranslation();
  const names = useIsCommercial() ? "commercialProducts" : "products";
  const options = PRODUCTS.map((value) => ({ value, label: t(`financing.${names}.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}
