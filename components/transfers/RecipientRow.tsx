import { ListRow, type ListRowProps } from "@/components/ListRow";
import { formatEasyAddress } from "@/lib/transfers/easyAddress";
import type { Recipient } from "@/lib/transfers/formValues";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { abbreviateIban } from "@/utils/iban";

import { RecipientAvatar } from "./RecipientAvatar";

export function RecipientRow({
  recipient,
  ...props
}: { recipient: Recipient & { label?: string | null } } & Partial<ListRowProps>) {
  const isCompact = useCompactLayout();
  const { label, name, bankName, easyAddress, iban } = recipient;
  const address = easyAddress ? formatEasyAddress(easyAddress) : abbreviateIban(iban);
  const holderName = label && label !== name ? name : null;
  return (
    <ListRow
      leading={!isCompact && <RecipientAvatar name={name} />}
      title={label ?? name}
      subtitle={[holderName ?? bankName, address].filter(Boolean).join("\n")}
      {...props}
    />
  );
}
