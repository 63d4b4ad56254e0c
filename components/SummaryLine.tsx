import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Stack";
import { Text } from "./Text";

interface SummaryLineProps {
  label: string;
  value: string;
  leading?: ReactNode;
}

/** A label and an amount on one line, or on two when they do not fit. */
export function SummaryLine({ label, value, leading }: SummaryLineProps) {
  return (
    <Row accessible spread style={styles.line}>
      <Row style={styles.part}>
        {leading}
        <Text variant="secondary" color="textMuted" style={styles.part}>
          {label}
        </Text>
      </Row>
      <Text variant="rowTitle" tabular style={styles.part}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, part: { flexShrink: 1 } });
