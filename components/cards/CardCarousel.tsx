import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

import { Skeleton, SkeletonList } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { getCardName, getCardStateLabel } from "@/lib/cards/names";
import type { BankCard } from "@/lib/cards/useCards";
import { playSelectionHaptic } from "@/lib/haptics";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { CARD_ASPECT_RATIO, CardFace } from "./CardFace";

const CARD_GAP = 10;
const DOT_SIZE = 6;

interface CardCarouselProps {
  cards: BankCard[];
  selectedCard: BankCard;
  onSelect: (cardId: string) => void;
}

function useCardWidth(): number {
  return useWindowDimensions().width - 2 * space.screen;
}

/** Shows the card faces in a pager. The next card's edge is visible, and pressing it selects it. */
export function CardCarousel({ cards, selectedCard, onSelect }: CardCarouselProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const cardWidth = useCardWidth();
  const interval = cardWidth + CARD_GAP;

  function scrollToCard(card: BankCard, animated: boolean) {
    scrollView.current?.scrollTo({ x: cards.indexOf(card) * interval, animated });
  }

  function selectCardAt(offset: number) {
    const card = cards[Math.round(offset / interval)];
    if (!card || card === selectedCard) return;
    playSelectionHaptic();
    onSelect(card.id);
  }

  return (
    <Stack gap="sm">
      <ScrollView
        ref={scrollView}
        role="tablist"
        aria-label={t("cards.title")}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={interval}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => selectCardAt(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scrollToCard(selectedCard, false)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {cards.map((card) => (
          <Pressable
            key={card.id}
            role="tab"
            aria-selected={card === selectedCard}
            aria-label={[getCardName(card, t), getCardStateLabel(card, t)]
              .filter(Boolean)
              .join(", ")}
            onPress={() => scrollToCard(card, true)}
            style={{ width: cardWidth }}
          >
            <CardFace fill card={card} />
          </Pressable>
        ))}
      </ScrollView>
      {cards.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {cards.map((card) => (
            <View key={card.id} style={[styles.dot, card === selectedCard && styles.selectedDot]} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function CardCarouselSkeleton() {
  return (
    <>
      <Skeleton height={useCardWidth() / CARD_ASPECT_RATIO} />
      <Skeleton height={72} />
      <SkeletonList />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  scrollView: { marginHorizontal: -space.screen },
  content: { gap: CARD_GAP, paddingHorizontal: space.screen },
  dots: { justifyContent: "center", marginBottom: -space.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  selectedDot: { width: 3 * DOT_SIZE, backgroundColor: colors.primary, opacity: 1 },
}));
