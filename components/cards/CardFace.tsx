import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandMark, BrandPattern } from "@/components/Brand";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text, type TextProps } from "@/components/Text";
import { formatExpiry, getCardStateLabel } from "@/lib/cards/names";
import type { BankCard } from "@/lib/cards/useCards";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles, themes } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";
import { convertToUpperCase } from "@/utils/text";

export const CARD_ASPECT_RATIO = 1.586;

// The gradients are fixed, so that a card looks the same in both themes.
const { light, dark } = themes;
const GRADIENTS = {
  credit: [light.colors.brandLight, light.colors.brand],
  debit: [dark.colors.raised, dark.colors.surface],
  virtual: [light.colors.indigo, light.colors.brand],
  frozen: [light.colors.info, light.colors.textMuted],
  unusable: [light.colors.textMuted, dark.colors.raised],
} as const;
const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

function getFaceName(card: BankCard): keyof typeof GRADIENTS {
  if (card.status !== "active" || card.restriction === "card_expired") return "unusable";
  if (card.frozen) return "frozen";
  return card.virtual ? "virtual" : card.kind;
}

interface CardFaceProps {
  card: BankCard;
  /** Stretches the face to its parent's height in the compact layout, where heights differ. */
  fill?: boolean;
}

export function CardFace({ card, fill }: CardFaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const [startColor, endColor] = GRADIENTS[getFaceName(card)];
  const stateLabel = getCardStateLabel(card, t);
  return (
    <LinearGradient
      colors={[startColor, endColor]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.face, isCompact ? fill && styles.filling : styles.fixedShape]}
    >
      <BrandPattern />
      <LinearGradient
        colors={[startColor, `${startColor}00`]}
        locations={[0.2, 0.8]}
        start={TOP_LEFT}
        end={{ x: 1, y: 0.3 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Row gap="md">
          <BrandMark size={28} />
          <Stack fill>
            {!isCompact && <FaceText variant="section">{t("common.appName")}</FaceText>}
          </Stack>
          <FaceText variant="caption">
            {t(card.virtual ? "cards.virtual.kind" : `cards.kinds.${card.kind}`)}
          </FaceText>
        </Row>
        {stateLabel && (
          <Row style={styles.stateBadge}>
            <Icon
              name={getFaceName(card) === "frozen" ? "snow" : "lock-closed"}
              size={18}
              color="onBrand"
            />
            <FaceText variant="label">{stateLabel}</FaceText>
          </Row>
        )}
        <Stack gap="xs">
          <FaceText variant="figure" tabular style={styles.spacedText}>
            {isCompact ? `•••• ${card.lastFourDigits}` : card.maskedPan}
          </FaceText>
          <Row spread style={!isCompact && styles.holderLine}>
            <FaceText
              variant="caption"
              numberOfLines={isCompact ? undefined : 2}
              style={styles.spacedText}
            >
              {convertToUpperCase(card.virtual?.name ?? card.holderName, "tr")}
            </FaceText>
            <FaceText variant="caption" tabular style={styles.expiry}>
              {formatExpiry(card)}
            </FaceText>
          </Row>
        </Stack>
      </View>
    </LinearGradient>
  );
}

/**
 * Scales with the system font size only in the compact layout, where the face has no fixed shape.
 */
function FaceText({ style, ...props }: TextProps) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  return (
    <Text color="onBrand" allowFontScaling={isCompact} style={[styles.text, style]} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  face: { borderRadius: radius.bankCard, overflow: "hidden" },
  fixedShape: { aspectRatio: CARD_ASPECT_RATIO },
  filling: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: "space-between", padding: space.screen },
  compactContent: { gap: space.lg, padding: space.md },
  holderLine: { flexWrap: "nowrap", alignItems: "flex-end" },
  text: { flexShrink: 1 },
  expiry: { flexShrink: 0 },
  spacedText: { letterSpacing: 1.2 },
  stateBadge: {
    alignSelf: "flex-start",
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brandFill,
  },
}));
