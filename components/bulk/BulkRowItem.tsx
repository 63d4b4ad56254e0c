import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { type BulkRow, getRowTransferStatus } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { abbreviateIban } from "@/utils/iban";
import type { Currency } from "@/utils/money";

interface BulkRowItemProps {
  row: BulkRow;
  currency: Currency;
  onPress: () => void;
}

function getTile(row: BulkRow) {
  const { problem, repeatedRowNumber } = row;
  const transferStatus = getRowTransferStatus(row);
  if (problem || transferStatus === "failed" || transferStatus === "cancelled") {
    return { icon: "alert-circle-outline", tone: "negative" } as const;
  }
  if (transferStatus === "reversed")
    return { icon: "arrow-undo-outline", tone: "warning" } as const;
  if (transferStatus === "sent") return { icon: "checkmark", tone: "positive" } as const;
  if (repeatedRowNumber) return { icon: "copy-outline", tone: "warning" } as const;
  if (transferStatus) return { icon: "time-outline", tone: "info" } as const;
  return { icon: "person-outline", tone: "primary" } as const;
}

export function BulkRowItem({ row, currency, onPress }: BulkRowItemProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { problem, repeatedRowNumber } = row;
  const transferStatus = getRowTransferStatus(row);
  const repeatNote = repeatedRowNumber && t("bulk.repeats", { number: repeatedRowNumber });
  const note = problem ? t(`bulk.problems.${problem}`) : repeatNote;
  const rowNumber = t("bulk.rowNumber", { number: row.number });
  return (
    <ListRow
      leading={<IconTile {...getTile(row)} />}
      title={row.name || t("bulk.unnamed")}
      subtitle={note ? `${rowNumber} · ${note}` : abbreviateIban(row.iban)}
      value={row.amount ? formatMoney(row.amount, currency) : undefined}
      valueCaption={transferStatus ? t(`transfers.statuses.${transferStatus}`) : undefined}
      onPress={onPress}
    />
  );
}
