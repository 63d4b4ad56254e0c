import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Animated, { FadeInDown, LayoutAnimationConfig } from "react-native-reanimated";

import { HIDDEN_AMOUNT, useFormat } from "@/lib/i18n/useFormat";
import { type ColorName } from "@/styles/theme";
import { typography } from "@/styles/tokens";
import { type Currency, SEPARATORS } from "@/utils/money";

import { Text } from "./Text";

/** A digit's width divided by the font size. */
const DIGIT_WIDTH_RATIO = 0.58;
const HORIZONTAL_PADDING = 80;
const DECIMALS_SCALE = 0.6;

interface LargeAmountProps {
  amount: string;
  currency: Currency;
  /** Masks the amount while the `areBalancesHidden` preference is set. */
  isBalance?: boolean;
  signed?: boolean;
  color?: ColorName;
  align?: "center";
}

/**
 * Renders an amount with smaller decimals, shrinks it to fit one line, and animates its changes.
 */
export function LargeAmount({
  amount,
  currency,
  isBalance,
  signed,
  color,
  align,
}: LargeAmountProps) {
  const { t } = useTranslation();
  const { language, formatBalance, formatMoney } = useFormat();
  const { width } = useWindowDimensions();
  const text = (isBalance ? formatBalance : formatMoney)(amount, currency, { signed });
  const { decimal } = SEPARATORS[language];
  const [whole, decimals] = text.split(decimal);
  const fittingSize = (width - HORIZONTAL_PADDING) / (text.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(typography.amount.fontSize, fittingSize);

  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View
        key={isBalance ? amount : undefined}
        entering={isBalance ? FadeInDown : undefined}
      >
        <Text
          variant="amount"
          color={color}
          align={align}
          tabular
          allowFontScaling={false}
          accessibilityLabel={text === HIDDEN_AMOUNT ? t("common.hiddenAmount") : undefined}
          style={{ fontSize }}
        >
          {whole}
          {decimals !== undefined && (
            <Text
              variant="amount"
              color="textMuted"
              allowFontScaling={false}
              style={{ fontSize: fontSize * DECIMALS_SCALE }}
            >
              {decimal + decimals}
            </Text>
          )}
        </Text>
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
