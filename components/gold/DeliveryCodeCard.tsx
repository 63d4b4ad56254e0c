import { useTranslation } from "react-i18next";

import { BrandPattern } from "@/components/Brand";
import { Card } from "@/components/Card";
import { Overline } from "@/components/Overline";
import { Text } from "@/components/Text";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

export function DeliveryCodeCard({
  code,
  delivery,
}: {
  code: string;
  delivery: GoldOrder["delivery"];
}) {
  const { t } = useTranslation();
  return (
    <Card style={useStyles().card}>
      <BrandPattern opacity={0.1} />
      <Overline color="onBrandMuted">{t("gold.detail.deliveryCode")}</Overline>
      <Text
        variant="amount"
        color="brandAccent"
        tabular
        maxFontSizeMultiplier={1.3}
        accessibilityLabel={[...code].join(" ")}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      <Text variant="caption" color="onBrand" align="center">
        {t(`gold.detail.codeHints.${delivery}`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { alignItems: "center", gap: space.xs, backgroundColor: colors.brand },
}));
