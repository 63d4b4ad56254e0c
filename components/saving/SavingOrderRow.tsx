import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import { useSavingFormat } from "@/lib/saving/useSavingFormat";
import type { SavingOrder } from "@/lib/saving/useSavingOrders";
import { space } from "@/styles/tokens";

import { GoalProgress } from "./GoalProgress";

export function SavingOrderRow({ order }: { order: SavingOrder }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const { formatName, formatRunSize } = useSavingFormat();
  const navigation = useNavigation();
  const { id, currency, nextDate } = order;

  return (
    <View>
      <ListRow
        leading={<IconTile currency={currency} />}
        title={formatName(order)}
        subtitle={`${t(`saving.frequencies.${order.frequency}`)} ${formatRunSize(order, currency)}`}
        value={formatBalance(order.progress.quantity, currency)}
        valueCaption={
          nextDate
            ? t("saving.next", { date: formatDate(nextDate, "dayMonth") })
            : t(`saving.statuses.${order.status}`)
        }
        onPress={() => navigation.navigate("SavingOrder", { orderId: id })}
      />
      {order.goalQuantity !== null && (
        <View style={styles.goal}>
          <GoalProgress order={order} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
