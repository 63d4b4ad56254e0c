import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { LargeTitle } from "@/components/LargeTitle";
import { ListRow } from "@/components/ListRow";
import { Overline } from "@/components/Overline";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Avatar } from "@/components/profile/Avatar";
import { useUser } from "@/lib/session/store";
import { useSignOut } from "@/lib/session/useSignOut";

import { useMenuSections } from "./useMenuSections";

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const sections = useMenuSections();
  const signOut = useSignOut();
  if (!user) return null;

  const subtitle = user.role
    ? `${user.companyName} · ${t(`common.roles.${user.role}`)}`
    : t("common.menu.profile");
  return (
    <Screen header={<LargeTitle title={t("common.tabs.menu")} />}>
      <ListCard>
        <ListRow
          leading={<Avatar user={user} />}
          title={user.name}
          subtitle={subtitle}
          onPress={() => navigation.navigate("Profile")}
        />
      </ListCard>
      {sections.map(({ title, entries }) => (
        <Stack key={title} gap="sm">
          <Overline role="heading">{t(`common.menu.${title}`)}</Overline>
          <ListCard>
            {entries.map(({ route, icon, label }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`common.menu.${label}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Stack>
      ))}
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t("common.menu.signOut")}
        onPress={signOut}
      />
    </Screen>
  );
}
