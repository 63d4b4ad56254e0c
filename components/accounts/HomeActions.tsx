import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ActionTiles";
import { ACTIONS } from "@/lib/menu/actions";
import { openDestination } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

const PAYER_ACTION_IDS = ["send", "bills", "qr", "trade"] as const;
/**
 * For an admin the Approvals tab replaces the Cards tab, so the `cards` tile replaces `qr`. The QR
 * scanner remains available on the Transfer tab.
 */
const ADMIN_ACTION_IDS = ["send", "bills", "cards", "trade"] as const;
const VIEWER_ACTION_IDS = ["statement", "history", "upcoming", "bulk"] as const;

export function HomeActions() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canPay = useCapability("pay");
  const payerActionIds = useCapability("approve") ? ADMIN_ACTION_IDS : PAYER_ACTION_IDS;
  return (
    <ActionTiles
      actions={(canPay ? payerActionIds : VIEWER_ACTION_IDS).map((id) => ({
        icon: ACTIONS[id].icon,
        label: t(`accounts.home.${id}`),
        disabled: canPay && isOffline && id !== "cards",
        onPress: () => openDestination(ACTIONS[id].destination),
      }))}
    />
  );
}
