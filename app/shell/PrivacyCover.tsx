import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { BrandMark } from "@/components/Brand";
import { useErrorReporter } from "@/lib/api/useErrorReporter";
import { useDevice } from "@/lib/services";
import { useAppStateListener } from "@/lib/session/useAppStateListener";
import { createStyles } from "@/styles/theme";

/** Hides the content while the app is not active. The screens stay mounted beneath it. */
export function PrivacyCover() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenPrivacy } = useDevice();
  const reportError = useErrorReporter();
  const [isCovered, setIsCovered] = useState(false);
  useAppStateListener((state) => setIsCovered(state !== "active"));
  useEffect(() => {
    screenPrivacy.hideFromAppSwitcher().catch(reportError);
  }, [screenPrivacy, reportError]);

  if (!isCovered) return null;
  const cover = (
    <View accessible role="img" aria-label={t("common.appName")} style={styles.cover}>
      <BrandMark size={96} />
    </View>
  );
  // Android needs no overlay, because FLAG_SECURE already hides open sheets. Using a Modal there
  // would close the keyboard.
  return Platform.OS === "ios" ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const useStyles = createStyles((colors) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
  },
}));
