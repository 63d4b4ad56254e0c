import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { RateCard } from "@/components/markets/RateCard";
import { RateList } from "@/components/markets/RateList";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import { useRates } from "@/lib/markets/useRates";

export function RatesScreen({ navigation }: ScreenProps<"Rates">) {
  const { t } = useTranslation();
  const rates = useRates();
  const goldRate = rates.data?.find((rate) => rate.currency === "XAU");
  return (
    <Screen queries={[rates]}>
      <StaleRatesBanner rates={rates.data} />
      <RateList query={rates} />
      {goldRate && (
        <RateCard
          currency="XAU"
          rate={goldRate}
          actionIcon="chevron-forward"
          actionLabel={t("markets.detail.title")}
          onPress={() => navigation.navigate("RateDetail", { currency: "XAU" })}
        />
      )}
      <ListCard>
        <ListRow
          icon="calculator-outline"
          title={t("common.menu.calculators")}
          subtitle={t("markets.calculatorsHint")}
          onPress={() => navigation.navigate("Calculators")}
        />
      </ListCard>
    </Screen>
  );
}
