import { memo } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Account } from "@/lib/api/types";
import type { RecipientMode, TransferFormValues } from "@/lib/transfers/formValues";

import { EasyAddressFields } from "./EasyAddressFields";
import { IbanFields } from "./IbanFields";
import { RecipientPicker } from "./RecipientPicker";

const MODES: RecipientMode[] = ["iban", "saved", "easyAddress"];

interface RecipientCardProps {
  source: Account;
  /** The server's error for the recipient. */
  error: string | undefined;
}

/** Memoised, because its parent renders on each amount keystroke. */
export const RecipientCard = memo(function RecipientCard({ source, error }: RecipientCardProps) {
  const { t } = useTranslation();
  const { control, clearErrors, setValue } = useFormContext<TransferFormValues>();
  const mode = useWatch({ control, name: "recipientMode" });
  const { field, fieldState } = useController({
    control,
    name: "recipient",
    rules: {
      validate: (recipient, { recipientMode }) =>
        recipientMode === "iban" ||
        recipient !== null ||
        t(`transfers.recipient.required.${recipientMode}`),
    },
  });
  const selection = {
    recipient: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message ?? error,
  };

  function changeMode(value: RecipientMode) {
    if (value === mode) return;
    setValue("recipientMode", value);
    setValue("recipient", null);
    clearErrors(["recipient", "toIban", "toName"]);
  }

  return (
    <Card>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`transfers.recipient.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === "iban" && <IbanFields error={error} />}
      {mode === "saved" && <RecipientPicker source={source} {...selection} />}
      {mode === "easyAddress" && <EasyAddressFields {...selection} />}
    </Card>
  );
});
