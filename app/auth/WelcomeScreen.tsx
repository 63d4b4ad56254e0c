import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "@/app/navigation/definitions";
import { BrandMark } from "@/components/Brand";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { BrandBackdrop } from "@/components/auth/BrandBackdrop";
import { GreetedSignIn } from "@/components/auth/GreetedSignIn";
import { useGreetedActivation } from "@/lib/auth/activations";
import { chooseLanguage, usePreferences } from "@/lib/preferences";
import { useSessionStore } from "@/lib/session/store";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { radius, size, space } from "@/styles/tokens";

const PUBLIC_LINKS = [
  { route: "Map", icon: "location-outline", label: "auth.welcome.map" },
  { route: "Rates", icon: "trending-up-outline", label: "auth.welcome.rates" },
  { route: "Calculators", icon: "calculator-outline", label: "auth.welcome.calculators" },
  { route: "Help", icon: "help-circle-outline", label: "support.help.title" },
] as const;

function toggleLanguage() {
  chooseLanguage(usePreferences.getState().language === "tr" ? "en" : "tr");
}

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useCompactLayout();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const lastUserKind = useSessionStore((state) => state.lastUserKind);
  const activation = useGreetedActivation();
  const greeting = activation?.greeting;

  return (
    <View style={styles.screen}>
      <BrandBackdrop />
      <KeyboardAwareScrollView
        bottomOffset={size.touchTarget + space.xl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + space.sm },
        ]}
      >
        <Button
          variant="onBrandText"
          icon="globe-outline"
          label={t("auth.welcome.otherLanguage")}
          onPress={toggleLanguage}
          style={styles.language}
        />
        <Stack gap="sm" style={styles.introduction}>
          <BrandMark size={56} />
          <Text variant={greeting ? "heading" : "amount"} color="onBrand" role="heading">
            {greeting ? t("auth.welcome.greeting", { name: greeting.name }) : t("common.appName")}
          </Text>
          <Text color="onBrandMuted">
            {greeting
              ? (greeting.companyName ?? t("auth.welcome.greetingHint"))
              : t("auth.welcome.tagline")}
          </Text>
        </Stack>
        {signOutReason && signOutReason !== "user" && (
          <Row gap="md" style={styles.notice}>
            <Icon name="shield-checkmark-outline" color="brandAccent" />
            <Stack fill>
              <Text role="alert" variant="caption" color="onBrand">
                {t(`auth.signOutReasons.${signOutReason}`)}
              </Text>
              {signOutReason === "locked" && (
                <Touchable
                  onPress={() => navigation.navigate("PasswordReset", { kind: lastUserKind })}
                  style={styles.resetLink}
                >
                  <Text variant="captionStrong" color="brandAccent" style={styles.resetLabel}>
                    {t("auth.signIn.getNewPassword")}
                  </Text>
                </Touchable>
              )}
            </Stack>
          </Row>
        )}
        {activation ? <GreetedSignIn activation={activation} /> : <EntryButtons />}
        <View style={[styles.links, !isCompact && styles.row]}>
          {PUBLIC_LINKS.map(({ route, icon, label }) => (
            <Touchable
              key={route}
              onPress={() => navigation.navigate(route)}
              style={isCompact ? styles.compactLink : styles.link}
            >
              <Icon name={icon} size={22} color="onBrand" />
              <Text variant="caption" color="onBrand" align="center">
                {t(label)}
              </Text>
            </Touchable>
          ))}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function EntryButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        variant="accent"
        label={t("auth.welcome.individual")}
        onPress={() => navigation.navigate("SignIn", { kind: "individual" })}
      />
      <Button
        variant="onBrand"
        label={t("auth.welcome.corporate")}
        onPress={() => navigation.navigate("SignIn", { kind: "corporate" })}
      />
      <Button
        variant="onBrandText"
        label={t("auth.welcome.becomeCustomer")}
        onPress={() => navigation.navigate("Onboarding")}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.screen },
  language: { alignSelf: "flex-end", paddingHorizontal: 0 },
  introduction: { flexGrow: 1, justifyContent: "flex-end", paddingBottom: space.lg },
  notice: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.brandFill },
  resetLink: {
    justifyContent: "center",
    paddingVertical: space.md,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  resetLabel: { textDecorationLine: "underline" },
  row: { flexDirection: "row", flexWrap: "wrap" },
  links: {
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderColor: colors.brandBorder,
  },
  compactLink: { flexDirection: "row", alignItems: "center", gap: space.md },
  link: { flexGrow: 1, alignItems: "center", gap: space.xs },
}));
