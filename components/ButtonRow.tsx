import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Stack";

/** Lays out `fill` buttons side by side. They wrap to one per line at large font scales. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({ row: { flexWrap: "wrap" } });
