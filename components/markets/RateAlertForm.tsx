import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { PRICE_FORMAT, type Rate } from "@/lib/markets/useRates";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

const SUGGESTED_CHANGES = ["-0.05", "-0.01", "0.01", "0.05"];
const DEFAULT_CHANGE = "0.01";

interface RateAlertFormProps {
  rate: Rate;
  /** The price picked on the chart, if any. */
  initialPrice: string | undefined;
  onSaved: () => void;
}

/** The direction follows from the price: an alert waits on the side that the rate is not on. */
export function RateAlertForm({ rate, initialPrice, onSaved }: RateAlertFormProps) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber, formatPercent } = useFormat();
  const api = useApi();
  const applyChange = (change: string) => Decimal.add(1, change).times(rate.mid).toFixed();
  const { control, handleSubmit, setValue } = useForm({
    mode: "onTouched",
    defaultValues: { price: formatNumber(initialPrice ?? applyChange(DEFAULT_CHANGE)) },
  });
  const price = parseAmount(useWatch({ control, name: "price" }), language);
  const direction = price && new Decimal(price).lessThan(rate.mid) ? "below" : "above";

  const creation = useAction(async () => {
    if (!price) return;
    await getData(
      api.POST("/rate-alerts", { body: { currency: rate.currency, direction, price } }),
    );
    showToast(t("markets.alerts.saved"));
    onSaved();
  });

  return (
    <>
      <Card>
        <FormAmountField
          control={control}
          name="price"
          currency="TRY"
          label={t("markets.alerts.price")}
          hint={t(`markets.alerts.hints.${direction}`, {
            mid: formatMoney(rate.mid, "TRY", PRICE_FORMAT),
          })}
        />
        <ChipGroup>
          {SUGGESTED_CHANGES.map((change) => (
            <Chip
              key={change}
              label={(change.startsWith("-") ? "" : "+") + formatPercent(change)}
              onPress={() =>
                setValue("price", formatNumber(applyChange(change)), { shouldValidate: true })
              }
            />
          ))}
        </ChipGroup>
      </Card>
      <ErrorBanner error={creation.error} />
      <MoneyButton
        label={t("markets.alerts.save")}
        isLoading={creation.isRunning}
        onPress={handleSubmit(() => creation.run())}
      />
    </>
  );
}
