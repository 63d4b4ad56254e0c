import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { LargeTitle } from "@/components/LargeTitle";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Avatar } from "@/components/profile/Avatar";
import { SearchButton } from "@/components/search/SearchButton";
import { useUser } from "@/lib/session/store";
import { useSignOut } from "@/lib/session/useSignOut";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { size } from "@/styles/tokens";

import { MenuSection } from "./MenuSection";
import { useMenuSections } from "./useMenuSections";

export function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const sections = useMenuSections();
  const isCompact = useCompactLayout();
  const signOut = useSignOut();
  if (!user) return null;

  const subtitle = user.role
    ? `${user.companyName} · ${t(`common.roles.${user.role}`)}`
    : t("common.menu.profile");
  const signOutButton = (
    <Button
      variant="text"
      icon="log-out-outline"
      label={t("common.menu.signOut")}
      onPress={signOut}
    />
  );
  return (
    <Screen header={<LargeTitle title={t("common.tabs.menu")} accessory={signOutButton} />}>
      <SearchButton />
      <ListCard>
        <ListRow
          leading={!isCompact && <Avatar user={user} size={size.iconTile} />}
          title={user.name}
          subtitle={subtitle}
          onPress={() => navigation.navigate("Profile")}
        />
        <ListRow
          icon="notifications-outline"
          title={t("common.menu.notifications")}
          onPress={() => navigation.navigate("Notifications")}
        />
      </ListCard>
      {sections.map(({ title, ...section }) => (
        <MenuSection key={title} title={t(`common.menu.${title}`)} {...section} />
      ))}
    </Screen>
  );
}
