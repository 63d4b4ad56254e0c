import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ActionTiles } from "@/components/ActionTiles";
import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { LargeTitle } from "@/components/LargeTitle";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CardBalances } from "@/components/cards/CardBalances";
import { CardCarousel, CardCarouselSkeleton } from "@/components/cards/CardCarousel";
import { RecentTransactions } from "@/components/cards/RecentTransactions";
import { SpendingSummary } from "@/components/cards/SpendingSummary";
import { useApiQuery } from "@/lib/api/useApiQuery";
import type { BankCard } from "@/lib/cards/useCards";
import { useControlledCards } from "@/lib/cards/useControlledCards";
import { playSelectionHaptic } from "@/lib/haptics";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

const RECENT_TRANSACTION_COUNT = 5;

export function CardsTabScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanButton = useCapability("pay") && (
    <IconButton
      icon="qr-code-outline"
      label={t("qr.scan.title")}
      onPress={() => navigation.navigate("QrScan")}
    />
  );
  return <CardsOverview header={<LargeTitle title={t("cards.title")} accessory={scanButton} />} />;
}

export function CardsScreen({ route }: ScreenProps<"Cards">) {
  const cardId = route.params?.cardId;
  return <CardsOverview key={cardId} initialCardId={cardId} />;
}

function CardsOverview({ header, initialCardId }: { header?: ReactNode; initialCardId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cards, changeControls } = useControlledCards();
  const [cardId, setCardId] = useState(initialCardId);
  const card = cards.data?.find((item) => item.id === cardId) ?? cards.data?.[0];
  const path = card ? { id: card.id } : null;
  const spending = useApiQuery("/cards/{id}/spending", path && { path });
  const transactions = useApiQuery(
    "/cards/{id}/transactions",
    path && { path, query: { limit: RECENT_TRANSACTION_COUNT } },
  );

  return (
    <Screen header={header} queries={[cards, spending, transactions]}>
      <QueryView query={cards} skeleton={<CardCarouselSkeleton />}>
        {(items) =>
          card ? (
            <>
              <CardCarousel cards={items} selectedCard={card} onSelect={setCardId} />
              <CardActions
                card={card}
                onToggleFreeze={() => changeControls(card.id, { frozen: !card.frozen })}
              />
              <CardBalances card={card} />
              <Deferred>
                <QueryView query={spending}>
                  {({ items: [currentMonth] }) =>
                    currentMonth && <SpendingSummary cardId={card.id} spending={currentMonth} />
                  }
                </QueryView>
                <QueryView query={transactions}>
                  {(page) => <RecentTransactions cardId={card.id} items={page.items} />}
                </QueryView>
              </Deferred>
            </>
          ) : (
            <EmptyState
              icon="card-outline"
              title={t("cards.empty.title")}
              message={t("cards.empty.message")}
              action={{ label: t("cards.empty.action"), onPress: () => navigation.navigate("Map") }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CardActions({ card, onToggleFreeze }: { card: BankCard; onToggleFreeze: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const params = { cardId: card.id };
  return (
    <ActionTiles
      actions={[
        card.canManage && {
          icon: card.frozen ? "sunny-outline" : "snow-outline",
          label: t(card.frozen ? "cards.actions.unfreeze" : "cards.actions.freeze"),
          disabled: isOffline,
          onPress: () => {
            playSelectionHaptic();
            onToggleFreeze();
          },
        },
        card.canManage && {
          icon: "keypad-outline",
          label: t("cards.actions.pin"),
          disabled: isOffline,
          onPress: () => navigation.navigate("CardPin", params),
        },
        card.canManage && {
          icon: "options-outline",
          label: t("cards.actions.controls"),
          onPress: () => navigation.navigate("CardControls", params),
        },
        card.kind === "credit"
          ? {
              icon: "calendar-outline",
              label: t("cards.actions.installments"),
              onPress: () => navigation.navigate("CardInstallments", params),
            }
          : {
              icon: "list-outline",
              label: t("cards.actions.transactions"),
              onPress: () => navigation.navigate("CardTransactions", params),
            },
      ]}
    />
  );
}
