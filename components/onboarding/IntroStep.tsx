import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark, BrandPattern } from "@/components/Brand";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { formatOpeningHours, useAvailability } from "@/lib/onboarding/useAvailability";
import type { CasePurpose } from "@/lib/onboarding/useCaseToken";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

export function IntroStep({
  purpose,
  onContinue,
}: {
  purpose: CasePurpose;
  onContinue: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: availability } = useAvailability();
  return (
    <Screen footer={<Button label={t("onboarding.intro.start")} onPress={onContinue} />}>
      <View style={styles.hero}>
        <BrandPattern opacity={0.1} />
        <BrandMark size={40} />
        <Text variant="heading" role="heading" color="onBrand" style={styles.heroTitle}>
          {t("onboarding.intro.title", { context: purpose })}
        </Text>
        <Text variant="secondary" color="onBrandMuted">
          {t("onboarding.intro.message", { context: purpose })}
        </Text>
      </View>
      <ListCard title={t("onboarding.intro.needs")}>
        <ListRow
          icon="id-card-outline"
          title={t("onboarding.intro.card")}
          subtitle={t("onboarding.intro.cardHint", { context: purpose })}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t("onboarding.intro.phone")}
          subtitle={t("onboarding.intro.phoneHint", { context: purpose })}
        />
        <ListRow
          icon="videocam-outline"
          title={t("onboarding.intro.call")}
          subtitle={
            availability && t("onboarding.hours", { hours: formatOpeningHours(availability) })
          }
        />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t("onboarding.intro.resume")}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    gap: space.xs,
    padding: space.screen,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.brand,
  },
  heroTitle: { marginTop: space.xl },
}));
