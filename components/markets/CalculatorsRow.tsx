import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";

export function CalculatorsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="calculator-outline"
      tone="info"
      title={t("common.menu.calculators")}
      subtitle={t("markets.calculatorsHint")}
      onPress={() => navigation.navigate("Calculators")}
    />
  );
}
