import { useState } from "react";
import { type Control, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Deferred } from "@/components/Deferred";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { BarPicker, type BarSelection } from "@/components/gold/BarPicker";
import { DeliveryFields, type DeliveryValues } from "@/components/gold/DeliveryFields";
import { PaymentFields } from "@/components/gold/PaymentFields";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useDraftCreation } from "@/lib/gold/drafts";
import { useGoldPayment } from "@/lib/gold/useGoldPayment";

const BAR_PICKER_HEIGHT = 280;

export function GoldOrderFormScreen({ navigation }: ScreenProps<"GoldOrderForm">) {
  const { t } = useTranslation();
  const options = useApiQuery("/gold-orders/options", {});
  const [bars, setBars] = useState<BarSelection>({ barGrams: 1, quantity: 1 });
  const payment = useGoldPayment();
  const { control, handleSubmit } = useForm<DeliveryValues>({
    mode: "onTouched",
    defaultValues: { delivery: "branch", branchId: "", city: "", address: "" },
  });
  const creation = useDraftCreation((draftId) =>
    navigation.navigate("GoldOrderReview", { draftId }),
  );
  const { source, sourceId } = payment;

  async function submitForm({ delivery, branchId, city, address }: DeliveryValues) {
    const destination = delivery === "branch" ? { branchId } : { city, address };
    const order = { barGrams: bars.barGrams, qty: bars.quantity, delivery, ...destination };
    if (sourceId) await creation.run({ ...order, source, sourceId });
  }

  const footer = options.data && (
    <>
      <ErrorBanner error={creation.error} />
      <IncompleteDeliveryBanner control={control} />
      <MoneyButton
        label={t("common.continue")}
        disabled={!sourceId}
        isLoading={creation.isRunning}
        onPress={handleSubmit(submitForm)}
      />
    </>
  );
  return (
    <Screen queries={[options, payment.accountsQuery, payment.cardsQuery]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={options} skeleton={<Skeleton height={BAR_PICKER_HEIGHT} />}>
        {(loadedOptions) => (
          <>
            <BarPicker
              options={loadedOptions}
              value={bars}
              onChange={(selection) => {
                setBars(selection);
                creation.clearError();
              }}
            />
            <Stack gap="sm">
              <Overline role="heading">{t("gold.form.payment")}</Overline>
              <PaymentFields
                payment={payment}
                grams={bars.barGrams * bars.quantity}
                onChange={creation.clearError}
              />
            </Stack>
            <Deferred>
              <Stack gap="sm">
                <Overline role="heading">{t("gold.form.delivery")}</Overline>
                <DeliveryFields control={control} />
              </Stack>
            </Deferred>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Repeats the validation error in the footer, because the delivery fields may be off screen. */
function IncompleteDeliveryBanner({ control }: { control: Control<DeliveryValues> }) {
  const { t } = useTranslation();
  const { isSubmitted, isValid } = useFormState({ control });
  return (
    isSubmitted && !isValid && <Banner tone="negative" message={t("gold.form.deliveryMissing")} />
  );
}
