import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { selectAmount, useCalculatorStore } from "@/lib/calculators/store";
import { useRates } from "@/lib/markets/useRates";
import { useCompactLayout } from "@/lib/useCompactLayout";

import { CalculatorAmountField } from "./CalculatorAmountField";
import { ConversionResult } from "./ConversionResult";
import { CurrencySelect } from "./CurrencySelect";
import { NextStepButton } from "./NextStepButton";

const CURRENCIES_MIN_WIDTH = 180;

export function CurrencyConverter({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rates = useRates();
  const isCompact = useCompactLayout();
  const { from, to } = useCalculatorStore((inputs) => inputs.converterPair);
  const swapped = { from: to, to: from };
  const setPair = (converterPair: typeof swapped) => useCalculatorStore.setState({ converterPair });

  function openTrade() {
    const fromAmount = selectAmount(useCalculatorStore.getState(), "converterAmount");
    navigation.navigate("Trade", { fromCurrency: from, toCurrency: to, fromAmount });
  }

  const footer = (
    <NextStepButton capability="pay" label={t("calculators.converter.trade")} onPress={openTrade} />
  );
  return (
    <Screen queries={[rates]} header={header} footer={footer}>
      <Card>
        <CalculatorAmountField name="converterAmount" label={t("common.amount")} currency={from} />
        <Row gap="xs" style={styles.pair}>
          <Stack gap="md" style={[styles.currencies, isCompact && styles.fullWidth]}>
            <CurrencySelect
              label={t("calculators.converter.from")}
              value={from}
              onChange={(currency) => setPair(currency === to ? swapped : { from: currency, to })}
            />
            <CurrencySelect
              label={t("calculators.converter.to")}
              value={to}
              onChange={(currency) => setPair(currency === from ? swapped : { from, to: currency })}
            />
          </Stack>
          <IconButton
            icon="swap-vertical"
            label={t("calculators.converter.swap")}
            onPress={() => setPair(swapped)}
          />
        </Row>
      </Card>
      <ConversionResult rates={rates} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The swap button moves under the two fields when they need the whole width.
  pair: { flexWrap: "wrap", justifyContent: "center" },
  currencies: { flexGrow: 1, maxWidth: "100%", flexBasis: CURRENCIES_MIN_WIDTH },
  fullWidth: { flexBasis: "100%" },
});
