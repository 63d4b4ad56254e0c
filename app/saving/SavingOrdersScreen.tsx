import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SavingOrderRow } from "@/components/saving/SavingOrderRow";
import { useApiPages } from "@/lib/api/useApiPages";
import { useCapability } from "@/lib/policies/capabilities";
import { useActiveSavingOrders } from "@/lib/saving/useSavingOrders";

const LISTS = ["active", "ended"] as const;

export function SavingOrdersScreen({ navigation }: ScreenProps<"SavingOrders">) {
  const { t } = useTranslation();
  const canPay = useCapability("pay");
  const [list, setList] = useState<(typeof LISTS)[number]>("active");
  const activeOrders = useActiveSavingOrders();
  const endedOrders = useApiPages("/saving-orders/ended", {});
  const options = LISTS.map((value) => ({ value, label: t(`saving.lists.${value}.label`) }));

  return (
    <ListScreen
      query={list === "active" ? activeOrders : endedOrders}
      getKey={(order) => order.id}
      renderItem={(order) => <SavingOrderRow order={order} />}
      header={<SegmentedControl options={options} value={list} onChange={setList} />}
      empty={
        <EmptyState
          icon="trending-up-outline"
          title={t(`saving.lists.${list}.emptyTitle`)}
          message={t(`saving.lists.${list}.emptyMessage`)}
        />
      }
      footer={
        canPay && (
          <MoneyButton
            icon="add"
            label={t("saving.create")}
            onPress={() => navigation.navigate("SavingOrderForm")}
          />
        )
      }
    />
  );
}
