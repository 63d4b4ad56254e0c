import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { CaseStep } from "@/components/onboarding/CaseStep";
import { ConsentStep } from "@/components/onboarding/ConsentStep";
import { IntroStep } from "@/components/onboarding/IntroStep";
import { hasErrorCode } from "@/lib/api/errors";
import { useStepBack } from "@/lib/navigation";
import { type CasePurpose, type CaseTokenStore, useCaseToken } from "@/lib/onboarding/useCaseToken";
import { useOnboardingCase } from "@/lib/onboarding/useOnboardingCase";

/** The step comes from the case on the server, so closing the app loses no progress. */
export function OnboardingScreen({ route }: ScreenProps<"Onboarding" | "Recovery">) {
  const purpose = route.name === "Recovery" ? "recovery" : "new_customer";
  const tokenStore = useCaseToken(purpose);
  const { token } = tokenStore;
  if (token === undefined) {
    return (
      <Screen>
        <ResultSkeleton />
      </Screen>
    );
  }
  if (token === null) return <NewCase purpose={purpose} onStart={tokenStore.saveToken} />;
  return <StartedCase token={token} clearToken={tokenStore.clearToken} />;
}

function NewCase({
  purpose,
  onStart,
}: {
  purpose: CasePurpose;
  onStart: CaseTokenStore["saveToken"];
}) {
  const [isConsentStep, setIsConsentStep] = useState(false);
  useStepBack(isConsentStep, () => setIsConsentStep(false));
  return isConsentStep ? (
    <ConsentStep purpose={purpose} onStart={onStart} />
  ) : (
    <IntroStep purpose={purpose} onContinue={() => setIsConsentStep(true)} />
  );
}

function StartedCase({ token, clearToken }: { token: string; clearToken: () => Promise<void> }) {
  const { t } = useTranslation();
  const { query, onboarding } = useOnboardingCase(token, clearToken);

  if (hasErrorCode(query.error, "not_found")) {
    return (
      <Screen>
        <EmptyState
          icon="trash-outline"
          title={t("onboarding.deleted.title")}
          message={t("onboarding.deleted.message")}
          action={{ label: t("onboarding.startAgain"), onPress: clearToken }}
        />
      </Screen>
    );
  }
  if (onboarding) return <CaseStep key={onboarding.case.step} onboarding={onboarding} />;
  return (
    <Screen queries={[query]}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
