import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Stack";

/** `fill` buttons side by side. At large text sizes each takes a line of its own. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({ row: { flexWrap: "wrap" } });
