import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountForm } from "@/components/bills/AmountForm";
import { BillerHeader } from "@/components/bills/BillerHeader";
import { QueryScreen } from "@/components/bills/QueryScreen";
import { useBiller } from "@/lib/bills/queries";

export function DonationFormScreen({ route }: ScreenProps<"DonationForm">) {
  const { t } = useTranslation();
  const { billerId, zakatAmount } = route.params;
  const query = useBiller(billerId);
  const biller = query.data;
  if (!biller) return <QueryScreen query={query} />;
  return (
    <AmountForm query={query} biller={biller} zakatAmount={zakatAmount}>
      <BillerHeader
        category={biller.category}
        title={biller.name}
        captions={[t(`bills.categories.${biller.category}`)]}
      />
    </AmountForm>
  );
}
