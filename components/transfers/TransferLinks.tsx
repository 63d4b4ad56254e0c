import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ACTIONS, canOpenAction, getActionTile } from "@/lib/menu/actions";
import { openDestination } from "@/lib/navigation";
import { useUser } from "@/lib/session/store";

const GROUPS = [
  ["bills", "bulk", "scheduled", "upcoming"],
  ["recipients", "history", "receive", "easyAddress", "limit"],
] as const;

export function TransferLinks() {
  const { t } = useTranslation();
  const user = useUser();
  return GROUPS.map((actionIds) => (
    <ListCard key={actionIds[0]}>
      {actionIds
        .filter((id) => canOpenAction(user, id))
        .map((id) => (
          <ListRow
            key={id}
            {...getActionTile(id)}
            title={t(`transfers.hub.links.${id}.title`)}
            subtitle={t(`transfers.hub.links.${id}.subtitle`)}
            onPress={() => openDestination(ACTIONS[id].destination)}
          />
        ))}
    </ListCard>
  ));
}
