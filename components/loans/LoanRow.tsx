import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { getProductName } from "@/lib/loans/names";
import type { Loan } from "@/lib/loans/queries";

import { PRODUCT_TILES } from "./appearances";

export function LoanRow({ loan, onPress }: { loan: Loan; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...PRODUCT_TILES[loan.product]}
      title={getProductName(loan, t)}
      subtitle={loan.sellerName}
      onPress={onPress}
    />
  );
}
