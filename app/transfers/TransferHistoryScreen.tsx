import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { TransferRow } from "@/components/transfers/TransferRow";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

type StatusGroup = Schemas["TransferStatusGroup"];

const GROUPS: StatusGroup[] = ["waiting", "sent", "unsuccessful"];

export function TransferHistoryScreen({ navigation }: ScreenProps<"TransferHistory">) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isOffline = useIsOffline();
  const canPay = useCapability("pay");
  const [group, setGroup] = useState<StatusGroup>();
  const query = useApiPages("/transfers", { query: { group } });

  const sendAction = {
    label: t("transfers.form.title"),
    disabled: isOffline,
    onPress: () => navigation.navigate("TransferForm"),
  };
  const empty = group ? (
    <EmptyState
      icon="funnel-outline"
      title={t(`transfers.history.emptyGroups.${group}`)}
      action={{ label: t("transfers.history.showAll"), onPress: () => setGroup(undefined) }}
    />
  ) : (
    <EmptyState
      icon="paper-plane-outline"
      title={t("transfers.history.emptyTitle")}
      message={t("transfers.history.emptyMessage")}
      action={canPay ? sendAction : undefined}
    />
  );

  return (
    <ListScreen
      query={query}
      getKey={(transfer) => transfer.id}
      getGroupTitle={(transfer) => formatDay(transfer.createdAt)}
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      header={
        <ChipScroller>
          <Chip
            label={t("transfers.history.all")}
            isSelected={!group}
            onPress={() => setGroup(undefined)}
          />
          {GROUPS.map((value) => (
            <Chip
              key={value}
              label={t(`transfers.history.groups.${value}`)}
              isSelected={value === group}
              onPress={() => setGroup(value === group ? undefined : value)}
            />
          ))}
        </ChipScroller>
      }
      empty={empty}
    />
  );
}
