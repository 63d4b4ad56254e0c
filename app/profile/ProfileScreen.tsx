import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { Overline } from "@/components/Overline";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { BiometricUnlockRow } from "@/components/profile/BiometricUnlockRow";
import { PreferencesCard } from "@/components/profile/PreferencesCard";
import { ProfileHeader } from "@/components/profile/ProfileHeader";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { useCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";
import { useSignOut } from "@/lib/session/useSignOut";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { t } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const isPhoneActive = useIsPhoneActive();
  const canEditContact = useCapability("manage_accounts");
  if (!user) return null;

  return (
    <Screen>
      <ProfileHeader user={user} />
      <DetailList
        details={[
          {
            label: t(user.role ? "profile.companyNumber" : "profile.customerNumber"),
            value: user.customerNo,
          },
        ]}
      />
      <ListCard>
        <ListRow
          icon="call-outline"
          title={t("profile.phone")}
          subtitle={user.maskedPhone}
          onPress={user.role ? undefined : () => navigation.navigate("PhoneChange")}
        />
        {canEditContact && (
          <ListRow
            icon="home-outline"
            title={t("profile.contact.title")}
            onPress={() => navigation.navigate("ContactDetails")}
          />
        )}
      </ListCard>
      <Stack gap="sm">
        <Overline role="heading">{t("profile.preferences")}</Overline>
        <PreferencesCard />
      </Stack>
      <Stack gap="sm">
        <Overline role="heading">{t("profile.security")}</Overline>
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            title={t("profile.device.title")}
            subtitle={t(isPhoneActive ? "profile.device.active.title" : "profile.device.offerHint")}
            onPress={() => navigation.navigate("ActivePhone")}
          />
          <ListRow
            icon="key-outline"
            title={t("auth.change.title")}
            onPress={() => navigation.navigate("PasswordChange")}
          />
          <BiometricUnlockRow userId={user.id} />
          <ListRow
            icon="time-outline"
            title={t("profile.signIns.title")}
            onPress={() => navigation.navigate("SignInHistory")}
          />
          <ListRow
            icon="power-outline"
            tone="negative"
            title={t("profile.closeAccess.title")}
            onPress={() => navigation.navigate("CloseAccess")}
          />
        </ListCard>
      </Stack>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t("common.menu.signOut")}
        onPress={signOut}
      />
    </Screen>
  );
}
