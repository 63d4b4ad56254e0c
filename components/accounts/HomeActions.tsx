import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ActionTiles";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

const ACTIONS = [
  { label: "send", icon: "paper-plane-outline", route: "TransferForm", capability: "pay" },
  { label: "qr", icon: "qr-code-outline", route: "QrScan", capability: "pay" },
  { label: "trade", icon: "repeat-outline", route: "Trade", capability: "pay" },
  {
    label: "openAccount",
    icon: "add-outline",
    route: "OpenAccount",
    capability: "manage_accounts",
  },
] as const;

export function HomeActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = useIsOffline();
  const isAllowed = {
    pay: useCapability("pay"),
    manage_accounts: useCapability("manage_accounts"),
  };
  return (
    <ActionTiles
      actions={ACTIONS.map(
        ({ label, icon, route, capability }) =>
          isAllowed[capability] && {
            icon,
            label: t(`accounts.home.${label}`),
            disabled,
            onPress: () => navigation.navigate(route),
          },
      )}
    />
  );
}
