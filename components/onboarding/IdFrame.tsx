import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { createStyles } from "@/styles/theme";
import { radius } from "@/styles/tokens";

export const FRAME_ASPECT_RATIO = 1.3;
const ID_CARD_ASPECT_RATIO = 1.586;

/** Contains the camera preview or the photo. `hasGuide` draws an outline for aligning the card. */
export function IdFrame({ hasGuide, children }: PropsWithChildren<{ hasGuide: boolean }>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      {hasGuide && (
        <View style={styles.overlay}>
          <View style={styles.guide} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: "100%",
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.brand,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  guide: {
    width: "88%",
    aspectRatio: ID_CARD_ASPECT_RATIO,
    borderRadius: radius.bankCard,
    borderWidth: 3,
    borderColor: colors.brandAccent,
    boxShadow: `0 0 0 100px ${colors.scrim}`,
  },
}));
