import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useIsOffline } from "@/lib/network";
import { useAvailability } from "@/lib/onboarding/useAvailability";
import type { CasePurpose } from "@/lib/onboarding/useCaseToken";
import { usePreferences } from "@/lib/preferences";
import { useApi } from "@/lib/services";

import { StepHeader } from "./StepHeader";

const TOPICS = [
  { name: "data", icon: "document-text-outline" },
  { name: "purpose", icon: "shield-checkmark-outline" },
  { name: "retention", icon: "time-outline" },
] as const;

export function ConsentStep({
  purpose,
  onStart,
}: {
  purpose: CasePurpose;
  onStart: (caseToken: string) => Promise<void>;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const isOffline = useIsOffline();
  const language = usePreferences((state) => state.language);
  const availability = useAvailability();
  const [hasConsented, setHasConsented] = useState(false);
  const start = useAction(async () => {
    const body = { hasConsented: true, lang: language, purpose } as const;
    await onStart((await getData(api.POST("/onboarding", { body }))).caseToken);
  });

  return (
    <Screen
      queries={[availability]}
      footer={
        <>
          <ErrorBanner error={start.error} />
          <Button
            label={t("common.continue")}
            disabled={!hasConsented || isOffline}
            isLoading={start.isRunning}
            onPress={start.run}
          />
        </>
      }
    >
      <StepHeader step="consent" />
      <QueryView query={availability}>
        {({ retentionDays }) => (
          <ListCard>
            {TOPICS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`onboarding.consent.${name}`)}
                subtitle={
                  name === "purpose"
                    ? t("onboarding.consent.purposeText", { context: purpose })
                    : t(`onboarding.consent.${name}Text`, { retentionDays })
                }
              />
            ))}
            <SwitchRow
              title={t("onboarding.consent.agree")}
              isOn={hasConsented}
              onChange={setHasConsented}
            />
          </ListCard>
        )}
      </QueryView>
    </Screen>
  );
}
