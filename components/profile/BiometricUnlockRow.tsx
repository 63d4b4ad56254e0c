import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/SwitchRow";
import { useAction } from "@/lib/api/useAction";
import { usePreferences } from "@/lib/preferences";
import { useDevice } from "@/lib/services";

export function BiometricUnlockRow({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const isOn = usePreferences((state) => state.biometricUserId === userId);
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    void biometrics.checkAvailability().then(setIsAvailable);
  }, [biometrics]);

  const change = useAction(
    async (shouldBeOn: boolean) => {
      // Verifying first prevents a lockout by a sensor that does not recognise the user.
      const prompt = { promptMessage: t("profile.biometrics"), cancelLabel: t("common.cancel") };
      if (shouldBeOn && !(await biometrics.verifyUser(prompt))) return;
      usePreferences.setState({ biometricUserId: shouldBeOn ? userId : null });
    },
    { changesData: false },
  );

  return (
    <SwitchRow
      icon="finger-print-outline"
      title={t("profile.biometrics")}
      subtitle={t(isAvailable ? "profile.biometricsHint" : "profile.biometricsUnavailable")}
      isOn={isOn}
      disabled={!isAvailable && !isOn}
      onChange={change.run}
    />
  );
}
