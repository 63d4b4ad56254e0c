import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FormTextField } from "@/components/FormFields";
import { SheetDiscardGuard } from "@/components/SheetDiscardGuard";
import { getAccountName } from "@/lib/accounts/names";
import { getData } from "@/lib/api/client";
import type { Account } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

const MAX_NAME_LENGTH = 40;

interface RenameAccountSheetProps {
  account: Account;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameAccountSheet({ account, isOpen, onClose }: RenameAccountSheetProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { control, formState, handleSubmit, reset } = useForm({
    mode: "onTouched",
    values: { name: account.name ?? "" },
  });
  const rename = useAction(async ({ name }: { name: string }) => {
    const params = { path: { id: account.id } };
    await getData(api.PATCH("/accounts/{id}", { params, body: { name: name.trim() } }));
    onClose();
    showToast(t("accounts.rename.done"));
  });
  const submitName = handleSubmit(rename.run);

  function discardChanges() {
    reset();
    rename.clearError();
    onClose();
  }

  return (
    <ConfirmSheet
      title={t("accounts.rename.title")}
      isOpen={isOpen}
      onClose={discardChanges}
      error={rename.error}
      confirm={{ label: t("common.save"), isLoading: rename.isRunning, onPress: submitName }}
    >
      <SheetDiscardGuard hasInput={formState.isDirty} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("accounts.rename.name")}
          hint={t("accounts.rename.hint")}
          placeholder={getAccountName({ ...account, name: null }, t)}
          maxLength={MAX_NAME_LENGTH}
          isOptional
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submitName()}
        />
      </Card>
    </ConfirmSheet>
  );
}
