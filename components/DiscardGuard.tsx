import { type NavigationAction, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBackInterceptor } from "@/lib/navigation";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before going back from a form that has input. Finishing the flow passes freely. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBackInterceptor(hasInput, setBlockedAction);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirm={{
        variant: "danger",
        label: t("common.discard.confirm"),
        onPress: () => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        },
      }}
    />
  );
}
