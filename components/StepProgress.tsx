import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Overline } from "./Overline";
import { ProgressBar } from "./ProgressBar";
import { Stack } from "./Stack";

interface StepProgressProps {
  steps: readonly string[];
  step: string;
  style?: StyleProp<ViewStyle>;
}

/** The position of `step` among the `steps` of a flow. */
export function StepProgress({ steps, step, style }: StepProgressProps) {
  const { t } = useTranslation();
  const number = steps.indexOf(step) + 1;
  const label = t("common.step", { number, total: steps.length });
  return (
    <Stack gap="lg" style={style}>
      <ProgressBar ratio={number / steps.length} label={label} />
      <Overline>{label}</Overline>
    </Stack>
  );
}
