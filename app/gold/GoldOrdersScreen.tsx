import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { GoldBar } from "@/components/gold/GoldBar";
import { GoldOrderBadge } from "@/components/gold/GoldOrderBadge";
import { GoldShowcase } from "@/components/gold/GoldShowcase";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { size } from "@/styles/tokens";

export function GoldOrdersScreen({ navigation }: ScreenProps<"GoldOrders">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const orders = useApiPages("/gold-orders", {});
  const isCompact = useCompactLayout();
  const canPay = useCapability("pay");
  return (
    <ListScreen
      query={orders}
      header={<GoldShowcase />}
      getKey={(order) => order.id}
      getGroupTitle={() => t("gold.list.orders")}
      renderItem={({ id, barGrams, qty: quantity, placedAt, status }) => (
        <ListRow
          title={t("gold.bars", { quantity, grams: barGrams })}
          subtitle={placedAt ? formatDate(placedAt) : undefined}
          leading={!isCompact && <GoldBar grams={barGrams} height={size.touchTarget} />}
          valueCaption={<GoldOrderBadge status={status} />}
          trailing={null}
          onPress={() => navigation.navigate("GoldOrderDetail", { goldOrderId: id })}
        />
      )}
      empty={
        <EmptyState
          icon="cube-outline"
          title={t("gold.list.emptyTitle")}
          message={t("gold.list.emptyMessage")}
        />
      }
      footer={
        canPay && (
          <MoneyButton
            label={t("gold.list.order")}
            onPress={() => navigation.navigate("GoldOrderForm")}
          />
        )
      }
    />
  );
}
