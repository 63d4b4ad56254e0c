import { ListRow, type ListRowProps } from "@/components/ListRow";
import type { Recipient } from "@/lib/transfers/formValues";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { abbreviateIban } from "@/utils/iban";

import { RecipientAvatar } from "./RecipientAvatar";

export function RecipientRow({
  recipient,
  ...props
}: { recipient: Recipient & { label?: string } } & Partial<ListRowProps>) {
  const isCompact = useCompactLayout();
  const ibanText = abbreviateIban(recipient.iban);
  return (
    <ListRow
      leading={!isCompact && <RecipientAvatar name={recipient.name} />}
      title={recipient.label ?? recipient.name}
      subtitle={recipient.bankName ? `${recipient.bankName}\n${ibanText}` : ibanText}
      {...props}
    />
  );
}
