import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles, useTheme } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

const MAX_FRAME_SIZE = 260;
const FRAME_HEIGHT_RATIO = 0.3;
const TORCH_SIZE = 56;
/** Four rounded corners in a 100 × 100 box. */
const CORNERS_PATH =
  "M1 18V9a8 8 0 0 1 8-8h9M82 1h9a8 8 0 0 1 8 8v9M99 82v9a8 8 0 0 1-8 8h-9M18 99H9a8 8 0 0 1-8-8v-9";

interface ViewfinderProps {
  isReading: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

/** Draws the frame, the hint and the torch button over the camera preview. */
export function Viewfinder({ isReading, isTorchOn, onToggleTorch }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(MAX_FRAME_SIZE, height * FRAME_HEIGHT_RATIO, width - 2 * space.screen);
  return (
    <View style={styles.overlay}>
      <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.brandAccent}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        {isReading && <ActivityIndicator aria-hidden size="large" color={colors.onBrand} />}
      </View>
      <View style={styles.hint}>
        <Text
          variant="secondary"
          color="onBrand"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {t(isReading ? "qr.scan.reading" : "qr.scan.hint")}
        </Text>
      </View>
      <Touchable
        aria-label={t(isTorchOn ? "qr.scan.torchOff" : "qr.scan.torchOn")}
        onPress={onToggleTorch}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      >
        <Icon
          name={isTorchOn ? "flashlight" : "flashlight-outline"}
          size={24}
          color={isTorchOn ? "brand" : "onBrand"}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.screen,
  },
  // The frame shrinks so that the torch button stays visible under a banner with large text.
  frame: { flexShrink: 1, alignItems: "center", justifyContent: "center" },
  hint: {
    maxWidth: 300,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  torch: {
    width: TORCH_SIZE,
    height: TORCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.scrim,
  },
  activeTorch: { backgroundColor: colors.brandAccent },
}));
