import { useTranslation } from "react-i18next";

import { Overline } from "@/components/Overline";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

const STEPS = ["consent", "front", "back", "details", "phone", "schedule"] as const;

type Step = (typeof STEPS)[number];

export function StepProgress({ step }: { step: Step }) {
  const { t } = useTranslation();
  const number = STEPS.indexOf(step) + 1;
  const label = t("onboarding.progress", { number, total: STEPS.length });
  return (
    <Stack gap="lg">
      <ProgressBar ratio={number / STEPS.length} label={label} />
      <Overline>{label}</Overline>
    </Stack>
  );
}

export function StepHeader({ step }: { step: Exclude<Step, "phone"> }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <StepProgress step={step} />
      <Text variant="heading" role="heading">
        {t(`onboarding.${step}.title`)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {t(`onboarding.${step}.message`)}
      </Text>
    </Stack>
  );
}
