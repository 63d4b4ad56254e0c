import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

import { ListCard } from "./Card";
import { Row, Stack } from "./Stack";

const PULSE_MILLISECONDS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = "100%",
  height = 14,
  borderRadius = radius.control,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MILLISECONDS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulse]}
    />
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={size.iconTile} height={size.iconTile} />
            <Stack fill gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="40%" height={10} />
            </Stack>
            <Skeleton width={64} />
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: size.row, paddingHorizontal: space.lg },
});
