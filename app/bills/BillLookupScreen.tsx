import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { BillerHeader } from "@/components/bills/BillerHeader";
import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { type Biller, useBiller, useLookUpSubscriber } from "@/lib/bills/queries";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { formatPhone } from "@/utils/phone";
import { keepDigits } from "@/utils/text";

export function BillLookupScreen({ navigation, route }: ScreenProps<"BillLookup">) {
  const { t } = useTranslation();
  const { billerId } = route.params;
  const query = useBiller(billerId);
  const lookUpSubscriber = useLookUpSubscriber();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { number: "" } });
  const lookup = useAction(
    async (number: string) => {
      const { subscriberNumber } = await lookUpSubscriber({ billerId, subscriberNumber: number });
      reset({ number });
      navigation.navigate("BillForm", { billerId, subscriberNumber });
    },
    { changesData: false },
  );
  const submit = handleSubmit(({ number }) => lookup.run(number));
  const isNumberError = getErrorField(lookup.error) === "subscriberNumber";

  function renderField(format: NonNullable<Biller["subscriberNumberFormat"]>) {
    const { kind, minLength, maxLength } = format;
    const isPhone = kind === "phone";
    const lengthHint =
      minLength === maxLength
        ? t("bills.lookup.exactLength", { length: minLength })
        : t("bills.lookup.lengthRange", { minLength, maxLength });
    // A phone number can have a prefix, which the server removes.
    const hasValidLength = (text: string) =>
      keepDigits(text).length >= minLength && (isPhone || text.length <= maxLength);
    return (
      <FormTextField
        control={control}
        name="number"
        label={t(`bills.numberLabels.${kind}`)}
        hint={isPhone ? undefined : lengthHint}
        placeholder={isPhone ? "05XX XXX XX XX" : undefined}
        requiredMessage={lengthHint}
        error={isNumberError ? getErrorMessage(lookup.error) : undefined}
        validate={(text) => (hasValidLength(text) ? undefined : lengthHint)}
        format={isPhone ? formatPhone : keepDigits}
        keyboardType={isPhone ? "phone-pad" : "number-pad"}
        autoComplete={isPhone ? "tel" : "off"}
        autoFocus
        returnKeyType="search"
        onChange={lookup.clearError}
        onSubmitEditing={() => submit()}
      />
    );
  }

  const footer = query.data && (
    <>
      {!isNumberError && <ErrorBanner error={lookup.error} />}
      <MoneyButton label={t("bills.lookup.submit")} isLoading={lookup.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={query}>
        {({ category, name, subscriberNumberFormat }) => (
          <>
            <BillerHeader
              category={category}
              title={name}
              captions={[t(`bills.categories.${category}`)]}
            />
            <Card>{subscriberNumberFormat && renderField(subscriberNumberFormat)}</Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
