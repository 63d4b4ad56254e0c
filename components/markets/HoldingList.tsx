import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getAccountName } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Rate } from "@/lib/markets/useRates";
import { Decimal } from "@/utils/money";

interface HoldingListProps {
  holdings: Account[];
  rates: Rate[] | undefined;
}

/** Lists each holding with its value in TRY at the bank's current buy price. */
export function HoldingList({ holdings, rates = [] }: HoldingListProps) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  if (holdings.length === 0) return null;
  return (
    <ListCard title={t("markets.holdings")}>
      {holdings.map((account) => {
        const rate = rates.find(({ currency }) => currency === account.currency);
        const value = rate && Decimal.mul(account.balance, rate.buy).toFixed();
        return (
          <ListRow
            key={account.id}
            title={getAccountName(account, t)}
            leading={<IconTile currency={account.currency} />}
            value={formatBalance(account.balance, account.currency)}
            valueCaption={value && `≈ ${formatBalance(value, "TRY")}`}
            onPress={() => navigation.navigate("AccountDetail", { accountId: account.id })}
          />
        );
      })}
    </ListCard>
  );
}
