import { useTranslation } from "react-i18next";

import type { ItemSheetProps } from "@/components/useItemSheet";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";
import { useApi } from "@/lib/services";

import { EditItemSheet } from "./EditItemSheet";

export function SavedEditSheet({ saved, ...sheet }: ItemSheetProps & { saved: SavedTransaction }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: saved.id } };
  return (
    <EditItemSheet
      {...sheet}
      kind="saved"
      title={t("saved.editTitle")}
      name={saved.name}
      saveName={(name) => api.PATCH("/saved-transactions/{id}", { params, body: { name } })}
      deleteItem={() => api.DELETE("/saved-transactions/{id}", { params })}
    />
  );
}
