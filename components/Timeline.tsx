import { View } from "react-native";

import { type ColorName, createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const MARKERS = {
  done: { name: "checkmark-circle", color: "positive" },
  current: { name: "time", color: "warning" },
  upcoming: { name: "ellipse-outline", color: "textMuted" },
  failed: { name: "close-circle", color: "negative" },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export interface TimelineStep {
  title: string;
  caption?: string;
  state: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map(({ title, caption, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.rail}>
              <Icon size={22} {...MARKERS[state]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.body, !isLast && styles.spacedBody]}>
              <Text variant="rowTitle" color={state === "upcoming" ? "textMuted" : "text"}>
                {title}
              </Text>
              {caption ? (
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  step: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, paddingTop: 2 },
  spacedBody: { paddingBottom: space.screen },
}));
