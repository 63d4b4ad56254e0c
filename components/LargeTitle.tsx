import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { size } from "@/styles/tokens";

import { Row } from "./Stack";
import { Text } from "./Text";

/** The title of a tab, or of a step inside a screen. */
export function LargeTitle({ title, accessory }: { title: string; accessory?: ReactNode }) {
  return (
    <Row style={styles.row}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, flexWrap: "wrap" },
  title: { flexGrow: 1 },
});
