import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Stack } from "@/components/Stack";
import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

/** Dims an outdated result and overlays a spinner while `isActive`, without changing the layout. */
export function Recalculating({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <Stack gap="lg" aria-busy={isActive} style={isActive && styles.outdated}>
        {children}
      </Stack>
      {isActive && (
        <ActivityIndicator
          aria-label={t("calculators.updating")}
          color={colors.primary}
          style={styles.indicator}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.4 },
  indicator: { position: "absolute", top: space.lg, right: space.lg },
});
