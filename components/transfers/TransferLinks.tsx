import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useUser } from "@/lib/session/store";

const LINKS = [
  { route: "ScheduledTransfers", label: "scheduled", icon: "calendar-outline", userKind: null },
  { route: "Recipients", label: "recipients", icon: "people-outline", userKind: null },
  { route: "TransferHistory", label: "history", icon: "time-outline", userKind: null },
  { route: "BulkPayments", label: "bulk", icon: "documents-outline", userKind: "corporate" },
  { route: "ReceiveQr", label: "receive", icon: "download-outline", userKind: null },
  { route: "EasyAddress", label: "easyAddress", icon: "at-outline", userKind: "individual" },
  { route: "TransferLimit", label: "limit", icon: "speedometer-outline", userKind: "individual" },
] as const;

export function TransferLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <ListCard>
      {LINKS.filter(({ userKind }) => userKind === null || userKind === user?.kind).map(
        ({ route, label, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`transfers.hub.links.${label}.title`)}
            subtitle={t(`transfers.hub.links.${label}.subtitle`)}
            onPress={() => navigation.navigate(route)}
          />
        ),
      )}
    </ListCard>
  );
}
