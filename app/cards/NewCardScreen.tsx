import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { listPrimaryCards } from "@/lib/cards/cardSelection";
import { useCards } from "@/lib/cards/useCards";

export function NewCardScreen({ navigation }: ScreenProps<"NewCard">) {
  const { t } = useTranslation();
  const cards = useCards();
  return (
    <Screen queries={[cards]}>
      <ListCard>
        {listPrimaryCards(cards.data).length > 0 && (
          <ListRow
            leading={<IconTile icon="globe-outline" tone="indigo" />}
            title={t("cards.new.virtual.title")}
            subtitle={t("cards.new.virtual.hint")}
            onPress={() => navigation.navigate("NewVirtualCard")}
          />
        )}
        <ListRow
          leading={<IconTile icon="card-outline" tone="primary" />}
          title={t("cards.new.credit.title")}
          subtitle={t("cards.new.credit.hint")}
          onPress={() => navigation.navigate("CardApplication")}
        />
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="info" />}
          title={t("cards.new.debit.title")}
          subtitle={t("cards.new.debit.hint")}
          onPress={() => navigation.navigate("DebitCardOrder")}
        />
      </ListCard>
    </Screen>
  );
}
