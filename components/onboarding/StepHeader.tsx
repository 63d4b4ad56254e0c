import { useTranslation } from "react-i18next";

import { Stack } from "@/components/Stack";
import { StepProgress } from "@/components/StepProgress";
import { Text } from "@/components/Text";

export const STEPS = ["consent", "front", "back", "details", "phone", "schedule"] as const;

type Step = (typeof STEPS)[number];

export function StepHeader({ step }: { step: Exclude<Step, "phone"> }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <StepProgress steps={STEPS} step={step} />
      <Text variant="heading" role="heading">
        {t(`onboarding.${step}.title`)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {t(`onboarding.${step}.message`)}
      </Text>
    </Stack>
  );
}
