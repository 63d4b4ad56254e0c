import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Overline } from "@/components/Overline";
import { Stack } from "@/components/Stack";
import { type ActionId, ACTIONS, getActionTile } from "@/lib/menu/actions";
import { openDestination } from "@/lib/navigation";
import type { Tone } from "@/styles/theme";

interface ActionListProps {
  title: string;
  actionIds: ActionId[];
  tone?: Tone;
}

export function ActionList({ title, actionIds, tone }: ActionListProps) {
  const { t } = useTranslation();
  if (actionIds.length === 0) return null;
  return (
    <Stack gap="sm">
      <Overline role="heading">{title}</Overline>
      <ListCard>
        {actionIds.map((id) => (
          <ListRow
            key={id}
            {...getActionTile(id, tone)}
            title={t(ACTIONS[id].label)}
            onPress={() => openDestination(ACTIONS[id].destination)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
