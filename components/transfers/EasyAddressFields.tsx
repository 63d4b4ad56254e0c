import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { MoneyButton } from "@/components/MoneyButton";
import { SelectField } from "@/components/SelectField";
import { TextField, type TextFieldProps } from "@/components/TextField";
import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useApi } from "@/lib/services";
import type { EasyAddressKind } from "@/lib/transfers/easyAddress";
import type { Recipient, TransferFormValues } from "@/lib/transfers/formValues";
import { formatPhone } from "@/utils/phone";
import { keepDigits } from "@/utils/text";

import { RecipientRow } from "./RecipientRow";

const KINDS: EasyAddressKind[] = ["phone", "email", "national_id", "tax_number"];

const INPUT_PROPS: Record<EasyAddressKind, Partial<TextFieldProps>> = {
  phone: { inputMode: "tel", placeholder: "05•• ••• •• ••" },
  email: { inputMode: "email" },
  national_id: { inputMode: "numeric" },
  tax_number: { inputMode: "numeric" },
};

const FORMATTERS: Record<EasyAddressKind, (text: string) => string> = {
  phone: formatPhone,
  email: (text) => text.trim(),
  national_id: keepDigits,
  tax_number: keepDigits,
};

interface EasyAddressFieldsProps {
  recipient: Recipient | null;
  onChange: (recipient: Recipient | null) => void;
  error: string | undefined;
}

/** Looks up an address on request, not on each key press, because lookups are rate-limited. */
export function EasyAddressFields({ recipient, onChange, error }: EasyAddressFieldsProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { control } = useFormContext<TransferFormValues>();
  const { value: kind, onChange: setKind } = useController({
    control,
    name: "easyAddressKind",
  }).field;
  const { value: easyAddress, onChange: setEasyAddress } = useController({
    control,
    name: "easyAddressText",
  }).field;
  const lookup = useAction(
    async () => {
      const body = { easyAddress, kind };
      onChange(await getData(api.POST("/recipients/easy-address-lookup", { body })));
    },
    { changesData: false },
  );

  function changeAddress(text: string) {
    setEasyAddress(text);
    lookup.clearError();
    if (recipient) onChange(null);
  }

  const lookupMessage = hasErrorCode(lookup.error, "invalid_request")
    ? t(`transfers.easyAddress.invalid.${kind}`)
    : getErrorMessage(lookup.error);

  return (
    <>
      <SelectField
        label={t("transfers.easyAddress.kind")}
        options={KINDS.map((value) => ({
          value,
          title: t(`transfers.easyAddress.kinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => {
          setKind(value);
          changeAddress("");
        }}
      />
      <TextField
        label={t(`transfers.easyAddress.labels.${kind}`)}
        value={easyAddress}
        onChangeText={(text) => changeAddress(FORMATTERS[kind](text))}
        // Editing is blocked during a lookup, so that its result matches the displayed address.
        readOnly={lookup.isRunning}
        error={lookup.error ? lookupMessage : error}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => lookup.run()}
        {...INPUT_PROPS[kind]}
      />
      {recipient ? (
        <Card flush role="status">
          <RecipientRow
            recipient={recipient}
            trailing={<Icon name="checkmark-circle" color="positive" />}
          />
        </Card>
      ) : (
        <MoneyButton
          variant="secondary"
          icon="search-outline"
          label={t("transfers.easyAddress.find")}
          isLoading={lookup.isRunning}
          onPress={lookup.run}
        />
      )}
    </>
  );
}
