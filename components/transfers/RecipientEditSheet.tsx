import { useTranslation } from "react-i18next";

import { EditItemSheet } from "@/components/saved/EditItemSheet";
import type { ItemSheetProps } from "@/components/useItemSheet";
import { useApi } from "@/lib/services";
import type { ListedRecipient } from "@/lib/transfers/useRecipients";

/** Renames or removes a recipient. Naming a recent recipient also saves it. */
export function RecipientEditSheet({
  recipient,
  ...sheet
}: ItemSheetProps & { recipient: ListedRecipient }) {
  const { t } = useTranslation();
  const api = useApi();
  const { iban, name, easyAddress, currency } = recipient;
  return (
    <EditItemSheet
      {...sheet}
      kind="transfers.recipients"
      title={t(`transfers.recipients.${recipient.isKept ? "editTitle" : "keepTitle"}`)}
      name={recipient.label ?? name}
      saveName={(label) =>
        api.PUT("/recipients", { body: { iban, name, easyAddress, currency, label } })
      }
      deleteItem={() => api.POST("/recipients/removal", { body: { iban } })}
    />
  );
}
