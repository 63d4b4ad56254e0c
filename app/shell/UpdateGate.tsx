import Constants from "expo-constants";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ResultHeader } from "@/components/ResultHeader";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { isOlderVersion } from "@/utils/version";

import { StandaloneScreen } from "./StandaloneScreen";

/** Replaces the app with a request to update it, if the bank has set a higher minimum version. */
export function UpdateGate({ children }: PropsWithChildren) {
  const minVersion = useApiQuery("/configuration", {}).data?.minAppVersion;
  const version = Constants.expoConfig?.version;
  return minVersion && version && isOlderVersion(version, minVersion) ? (
    <UpdateRequest />
  ) : (
    children
  );
}

function UpdateRequest() {
  const { t } = useTranslation();
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.OS === "ios" ? ios?.appStoreUrl : android?.playStoreUrl;
  const openStore = useAction((url: string) => Linking.openURL(url), { changesData: false });
  return (
    <StandaloneScreen>
      <ResultHeader
        icon="cloud-download-outline"
        tone="primary"
        title={t("auth.update.title")}
        message={t("auth.update.message")}
      />
      <ErrorBanner error={openStore.error} />
      {storeUrl && <Button label={t("auth.update.open")} onPress={() => openStore.run(storeUrl)} />}
    </StandaloneScreen>
  );
}
