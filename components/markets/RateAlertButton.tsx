import { useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountChips } from "@/components/AmountChips";
import { ErrorBanner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { Text } from "@/components/Text";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPriceFormat, type Rate } from "@/lib/markets/useRates";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { parseAmount, parsePrice } from "@/utils/amountInput";
import { Decimal, getCurrencyAffixes } from "@/utils/money";

const SUGGESTED_CHANGES = ["-0.05", "-0.01", "0.01", "0.05"];
const DEFAULT_CHANGE = "0.01";

interface RateAlertButtonProps {
  rate: Rate;
  /** The price picked on the chart, if any. */
  pickedPrice: string | undefined;
  onClose: () => void;
}

/** Returns the parser for a target price: gold has two decimals, and the others up to four. */
function getPriceParser({ currency }: Rate) {
  return currency === "XAU" ? parseAmount : parsePrice;
}

/** Returns "below" if `price` is under the current mid rate, and otherwise "above". */
function getDirection(price: string | null, rate: Rate) {
  return price && new Decimal(price).lessThan(rate.mid) ? "below" : "above";
}

/** Holds the form state outside the sheet, so that closing the sheet keeps a typed price. */
export function RateAlertButton({ rate, pickedPrice, onClose }: RateAlertButtonProps) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber, formatPercent } = useFormat();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ mode: "onTouched", defaultValues: { price: "" } });
  const { isDirty } = form.formState;
  const applyChange = (change: string) => Decimal.add(1, change).times(rate.mid).toFixed();

  const creation = useAction(async (values: { price: string }) => {
    const price = getPriceParser(rate)(values.price, language);
    if (!price) return;
    const body = { currency: rate.currency, direction: getDirection(price, rate), price } as const;
    await getData(api.POST("/rate-alerts", { body }));
    showToast(t("markets.alerts.saved"));
    form.reset(values);
    closeSheet();
  });

  function openSheet() {
    if (pickedPrice || !isDirty) {
      form.reset({ price: formatNumber(pickedPrice ?? applyChange(DEFAULT_CHANGE)) });
    }
    creation.clearError();
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    onClose();
  }

  return (
    <>
      <MoneyButton
        variant="secondary"
        icon="notifications-outline"
        label={
          pickedPrice
            ? t("markets.alerts.createAt", { price: formatMoney(pickedPrice, "TRY") })
            : t("markets.alerts.create")
        }
        onPress={openSheet}
      />
      <BottomSheet
        title={t("markets.alerts.sheetTitle", { name: t(`markets.assetNames.${rate.currency}`) })}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        <Card>
          <PriceField control={form.control} rate={rate} />
        </Card>
        <AmountChips
          options={SUGGESTED_CHANGES.map((change) => ({
            amount: applyChange(change),
            label: (change.startsWith("-") ? "" : "+") + formatPercent(change),
          }))}
          onSelect={(price) =>
            form.setValue("price", formatNumber(price), { shouldValidate: true })
          }
        />
        <ErrorBanner error={creation.error} />
        <MoneyButton
          label={t("markets.alerts.save")}
          isLoading={creation.isRunning}
          onPress={form.handleSubmit((values) => creation.run(values))}
        />
      </BottomSheet>
    </>
  );
}

function PriceField({ control, rate }: { control: Control<{ price: string }>; rate: Rate }) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const parseTarget = getPriceParser(rate);
  const price = parseTarget(useWatch({ control, name: "price" }), language);
  return (
    <FormTextField
      control={control}
      name="price"
      inputMode="decimal"
      textSize="large"
      leading={<Text variant="figure">{getCurrencyAffixes("TRY", language).prefix}</Text>}
      validate={(text) =>
        new Decimal(parseTarget(text, language) ?? 0).isZero()
          ? t("common.validation.amountInvalid")
          : undefined
      }
      label={t("markets.alerts.price")}
      hint={t(`markets.alerts.hints.${getDirection(price, rate)}`, {
        mid: formatMoney(rate.mid, "TRY", getPriceFormat(rate.currency)),
      })}
    />
  );
}
