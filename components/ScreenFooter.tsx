import { View, type ViewProps } from "react-native";

import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { useScreenInsets } from "./useScreenInsets";

/** Holds the main action of a `Screen` or `ListScreen`, above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, "children" | "onLayout">) {
  const styles = useStyles();
  const insets = useScreenInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.screen,
    paddingTop: space.md,
    backgroundColor: colors.background,
  },
}));
