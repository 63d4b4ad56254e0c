import { View } from "react-native";

import { createStyles, type Tone, useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ ratio, label, tone = "primary" }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round },
}));
