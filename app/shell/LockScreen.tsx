import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandMark } from "@/components/Brand";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { BrandBackdrop } from "@/components/auth/BrandBackdrop";
import { useAction } from "@/lib/api/useAction";
import { useDevice } from "@/lib/services";
import { unlockSession } from "@/lib/session/lock";
import { useUser } from "@/lib/session/store";
import { useSignOut } from "@/lib/session/useSignOut";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { Overlay } from "./Overlay";

/** Prompts for biometrics once on mount. After a failure the user retries or signs out. */
export function LockScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { biometrics } = useDevice();
  const user = useUser();
  const signOut = useSignOut();
  const unlock = useAction(
    async () => {
      const prompt = { promptMessage: t("auth.lock.prompt"), cancelLabel: t("common.cancel") };
      if (await biometrics.verifyUser(prompt)) unlockSession();
    },
    { changesData: false },
  );

  const showPrompt = useEffectEvent(() => void unlock.run());
  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
  }, []);

  return (
    <Overlay label={t("auth.lock.title")} onBack={() => BackHandler.exitApp()}>
      <View style={[styles.screen, { paddingBottom: insets.bottom + space.lg }]}>
        <BrandBackdrop />
        <Stack fill gap="xl" style={styles.identity}>
          <BrandMark size={72} />
          <Stack gap="xs">
            <Text variant="heading" color="onBrand" align="center" role="heading">
              {t("auth.lock.title")}
            </Text>
            <Text color="onBrandMuted" align="center">
              {user?.name}
            </Text>
          </Stack>
        </Stack>
        <Button
          variant="accent"
          icon="lock-open-outline"
          label={t("auth.lock.unlock")}
          onPress={unlock.run}
        />
        <Button variant="onBrandText" label={t("auth.lock.usePassword")} onPress={signOut} />
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    gap: space.sm,
    paddingHorizontal: space.screen,
    backgroundColor: colors.brand,
  },
  identity: { alignItems: "center", justifyContent: "center" },
}));
