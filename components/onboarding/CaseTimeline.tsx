import { useTranslation } from "react-i18next";

import { Timeline, type TimelineStep } from "@/components/Timeline";
import type { OnboardingCase } from "@/lib/onboarding/useOnboardingCase";

export function CaseTimeline({ step, purpose }: Pick<OnboardingCase, "step" | "purpose">) {
  const { t } = useTranslation();
  const isCallDone = step === "review" || step === "second_review";
  const steps: TimelineStep[] = [
    { title: t("onboarding.timeline.identity"), state: "done" },
    { title: t("onboarding.timeline.phone"), state: "done" },
    { title: t("onboarding.timeline.call"), state: isCallDone ? "done" : "current" },
    {
      title: t("onboarding.timeline.decision"),
      caption: t("onboarding.timeline.decisionHint", { context: purpose }),
      state: isCallDone ? "current" : "upcoming",
    },
  ];
  return <Timeline steps={steps} />;
}
