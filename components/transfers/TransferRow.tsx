import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { KIND_TILES } from "@/lib/tiles";
import { getDisplayStatus, type Transfer } from "@/lib/transfers/useTransfer";

import { PURPOSE_APPEARANCES, STATUS_APPEARANCES } from "./appearances";

const OWN_ACCOUNT_APPEARANCE = {
  tone: KIND_TILES.transfer_out.tone,
  icon: "swap-horizontal",
} as const;

/** `showsDay` shows the date instead of the time, for a list that is not grouped by day. */
export function TransferRow({ transfer, showsDay }: { transfer: Transfer; showsDay?: boolean }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const status = getDisplayStatus(transfer);
  const appearance = STATUS_APPEARANCES[status];
  const time = formatDate(transfer.createdAt, showsDay ? "dayMonth" : "time");
  const sentAppearance = transfer.isOwnAccount
    ? OWN_ACCOUNT_APPEARANCE
    : PURPOSE_APPEARANCES[transfer.purpose];

  return (
    <ListRow
      {...(status === "sent" ? sentAppearance : appearance)}
      title={transfer.toName}
      subtitle={`${t(`transfers.types.${transfer.type}`)} · ${time}`}
      value={formatBalance(transfer.amount, transfer.currency)}
      valueCaption={
        <Text variant="caption" color={status === "sent" ? "textMuted" : appearance.tone}>
          {t(`transfers.statuses.${status}`)}
        </Text>
      }
      onPress={() => navigation.navigate("TransferReceipt", { transferId: transfer.id })}
    />
  );
}
