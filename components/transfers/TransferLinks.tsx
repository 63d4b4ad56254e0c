import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ACTIONS, canOpenAction } from "@/lib/menu/actions";
import { openDestination } from "@/lib/navigation";
import { useUser } from "@/lib/session/store";

const GROUPS = [
  { tone: "info", actionIds: ["bills", "bulk", "scheduled", "upcoming"] },
  { tone: "primary", actionIds: ["recipients", "history", "receive", "easyAddress", "limit"] },
] as const;

export function TransferLinks() {
  const { t } = useTranslation();
  const user = useUser();
  return GROUPS.map(({ tone, actionIds }) => (
    <ListCard key={tone}>
      {actionIds
        .filter((id) => canOpenAction(user, id))
        .map((id) => (
          <ListRow
            key={id}
            icon={ACTIONS[id].icon}
            tone={tone}
            title={t(`transfers.hub.links.${id}.title`)}
            subtitle={t(`transfers.hub.links.${id}.subtitle`)}
            onPress={() => openDestination(ACTIONS[id].destination)}
          />
        ))}
    </ListCard>
  ));
}
