import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CurrencyConverter } from "@/components/calculators/CurrencyConverter";
import { FinancingCalculator } from "@/components/calculators/FinancingCalculator";
import { ProfitShareCalculator } from "@/components/calculators/ProfitShareCalculator";

import type { CalculatorTab } from "./screens";

const TABS: CalculatorTab[] = ["converter", "financing", "profitShare"];
const CALCULATORS = {
  converter: CurrencyConverter,
  financing: FinancingCalculator,
  profitShare: ProfitShareCalculator,
};

export function CalculatorsScreen({ navigation, route }: ScreenProps<"Calculators">) {
  const { t } = useTranslation();
  const selectedTab = route.params?.tab ?? "converter";
  const Calculator = CALCULATORS[selectedTab];
  return (
    <Calculator
      header={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`calculators.tabs.${value}`) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    />
  );
}
