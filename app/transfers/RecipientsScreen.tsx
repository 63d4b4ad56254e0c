import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { EditableRow } from "@/components/saved/EditableRow";
import { NewRecipientForm } from "@/components/transfers/NewRecipientForm";
import { RecipientEditSheet } from "@/components/transfers/RecipientEditSheet";
import { RecipientRow } from "@/components/transfers/RecipientRow";
import { useItemSheet } from "@/components/useItemSheet";
import { useIsOffline } from "@/lib/network";
import {
  type ListedRecipient,
  useRecipients,
  useSendToRecipient,
} from "@/lib/transfers/useRecipients";

export function RecipientsScreen() {
  const { t } = useTranslation();
  const query = useRecipients();
  const sendToRecipient = useSendToRecipient();
  const isOffline = useIsOffline();
  const editor = useItemSheet<ListedRecipient>();
  const [isAdding, setIsAdding] = useState(false);
  const closeAddSheet = () => setIsAdding(false);

  return (
    <>
      <ListScreen
        query={query}
        getKey={(recipient) => recipient.iban}
        getGroupTitle={({ isKept }) =>
          t(`transfers.recipient.groups.${isKept ? "saved" : "recent"}`)
        }
        renderItem={(recipient) => (
          <EditableRow
            name={recipient.label ?? recipient.name}
            onEdit={() => editor.openItem(recipient)}
          >
            <RecipientRow
              recipient={recipient}
              trailing={null}
              disabled={isOffline}
              onPress={() => sendToRecipient(recipient)}
            />
          </EditableRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t("transfers.recipient.emptyTitle")}
            message={t("transfers.recipients.emptyMessage")}
          />
        }
        footer={
          <MoneyButton
            icon="add"
            label={t("transfers.recipients.add")}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      <BottomSheet title={t("transfers.recipients.add")} isOpen={isAdding} onClose={closeAddSheet}>
        <NewRecipientForm onSaved={closeAddSheet} />
      </BottomSheet>
      {editor.item && (
        <RecipientEditSheet key={editor.key} recipient={editor.item} {...editor.props} />
      )}
    </>
  );
}
