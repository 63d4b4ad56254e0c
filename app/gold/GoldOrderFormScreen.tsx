import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { DiscardGuard } from "@/components/DiscardGuard";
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
import { useDraftCreation } from "@/lib/gold/useGoldOrder";
import { useGoldPayment } from "@/lib/gold/useGoldPayment";

const BAR_PICKER_HEIGHT = 280;

export function GoldOrderFormScreen({ navigation }: ScreenProps<"GoldOrderForm">) {
  const { t } = useTranslation();
  const options = useApiQuery("/gold-orders/options", {});
  const [bars, setBars] = useState<BarSelection>({ barGrams: 1, qty: 1 });
  const payment = useGoldPayment();
  const { control, handleSubmit, formState } = useForm<DeliveryValues>({
    mode: "onTouched",
    defaultValues: { delivery: "branch", branchId: "", city: "", address: "" },
  });
  const creation = useDraftCreation((draftId) =>
    navigation.navigate("GoldOrderReview", { draftId }),
  );
  const { source, sourceId } = payment;

  async function submitForm({ delivery, branchId, city, address }: DeliveryValues) {
    const destination = delivery === "branch" ? { branchId } : { city, address };
    if (sourceId) await creation.run({ ...bars, source, sourceId, delivery, ...destination });
  }

  const footer = options.data && (
    <>
      <ErrorBanner error={creation.error} />
      {/* The delivery fields can be below the fold. */}
      {formState.isSubmitted && !formState.isValid && (
        <Banner tone="negative" message={t("gold.form.deliveryMissing")} />
      )}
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
      <DiscardGuard hasInput={Boolean(formState.dirtyFields.address)} />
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
                grams={bars.barGrams * bars.qty}
                onChange={creation.clearError}
              />
            </Stack>
            <Stack gap="sm">
              <Overline role="heading">{t("gold.form.delivery")}</Overline>
              <DeliveryFields control={control} />
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
