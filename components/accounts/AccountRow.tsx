import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getAccountName } from "@/lib/accounts/names";
import type { AccountOverview } from "@/lib/accounts/useAccountOverview";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatDaysToMaturity } from "@/lib/participation/labels";
import { KIND_TILES } from "@/lib/tiles";
import { abbreviateIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

export function AccountRow({ account }: { account: AccountOverview }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const { currency, valueInTry = "0", daysToMaturity } = account;
  const isParticipation = account.type === "participation";
  const hasConversion = currency !== "TRY" && !new Decimal(valueInTry).isZero();

  return (
    <ListRow
      leading={
        isParticipation ? (
          <IconTile {...KIND_TILES.participation_deposit} />
        ) : (
          <IconTile currency={currency} />
        )
      }
      title={getAccountName(account, t)}
      subtitle={
        daysToMaturity === undefined
          ? abbreviateIban(account.iban)
          : formatDaysToMaturity(daysToMaturity, t)
      }
      value={account.status === "open" ? formatBalance(account.balance, currency) : undefined}
      valueCaption={hasConversion ? `≈ ${formatBalance(valueInTry, "TRY")}` : undefined}
      onPress={() =>
        navigation.navigate(isParticipation ? "ParticipationDetail" : "AccountDetail", {
          accountId: account.id,
        })
      }
    />
  );
}
