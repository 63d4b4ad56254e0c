import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { LargeTitle } from "@/components/LargeTitle";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { AmountDueCard } from "@/components/cards/AmountDueCard";
import { CardActions } from "@/components/cards/CardActions";
import { CardBalances } from "@/components/cards/CardBalances";
import { CardCarousel, CardCarouselSkeleton } from "@/components/cards/CardCarousel";
import { CardMenu } from "@/components/cards/CardMenu";
import { CardNotices } from "@/components/cards/CardNotices";
import { CardRequests } from "@/components/cards/CardRequests";
import { RecentTransactions } from "@/components/cards/RecentTransactions";
import { SpendingSummary } from "@/components/cards/SpendingSummary";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useControlledCards } from "@/lib/cards/useControlledCards";
import { useCapability } from "@/lib/policies/capabilities";

const RECENT_TRANSACTION_COUNT = 5;

export function CardsTabScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPay = useCapability("pay");
  const canManage = useCapability("manage_cards");
  const buttons = (
    <Row>
      {canManage && (
        <IconButton
          icon="add"
          label={t("cards.new.title")}
          onPress={() => navigation.navigate("NewCard")}
        />
      )}
      {canPay && (
        <IconButton
          icon="qr-code-outline"
          label={t("qr.scan.title")}
          onPress={() => navigation.navigate("QrScan")}
        />
      )}
    </Row>
  );
  return <CardsOverview header={<LargeTitle title={t("cards.title")} accessory={buttons} />} />;
}

export function CardsScreen({ route }: ScreenProps<"Cards">) {
  const cardId = route.params?.cardId;
  return <CardsOverview key={cardId} initialCardId={cardId} />;
}

function CardsOverview({ header, initialCardId }: { header?: ReactNode; initialCardId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCapability("manage_cards");
  const { cards, changeControls } = useControlledCards();
  const [cardId, setCardId] = useState(initialCardId);
  const card = cards.data?.find((item) => item.id === cardId) ?? cards.data?.[0];
  const path = card ? { id: card.id } : null;
  const spending = useApiQuery("/cards/{id}/spending", path && { path });
  const transactions = useApiQuery(
    "/cards/{id}/transactions",
    path && { path, query: { limit: RECENT_TRANSACTION_COUNT } },
  );
  const applications = useApiQuery(
    "/card-applications",
    canManage ? { query: { limit: 1 } } : null,
  );
  const orders = useApiQuery("/card-orders", canManage ? {} : null);
  const newCard = { label: t("cards.new.title"), onPress: () => navigation.navigate("NewCard") };

  return (
    <Screen header={header} queries={[cards, spending, transactions, applications, orders]}>
      <CardRequests latestApplication={applications.data?.items[0]} orders={orders.data?.items} />
      <QueryView query={cards} skeleton={<CardCarouselSkeleton />}>
        {(items) =>
          card ? (
            <>
              <CardCarousel cards={items} selectedCard={card} onSelect={setCardId} />
              <CardNotices card={card} />
              {card.billing && <AmountDueCard cardId={card.id} billing={card.billing} />}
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
                {card.canManage && card.status !== "closed" && <CardMenu card={card} />}
                {canManage && !header && <Button variant="secondary" icon="add" {...newCard} />}
              </Deferred>
            </>
          ) : (
            <EmptyState
              icon="card-outline"
              title={t("cards.empty.title")}
              message={canManage ? t("cards.empty.message") : undefined}
              action={canManage ? newCard : undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
