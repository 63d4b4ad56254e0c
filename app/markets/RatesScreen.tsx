import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { CalculatorsRow } from "@/components/markets/CalculatorsRow";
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
        <CalculatorsRow />
      </ListCard>
    </Screen>
  );
}
