import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import { SwitchRow } from "@/components/SwitchRow";
import { chooseLanguage, usePreferences } from "@/lib/preferences";

// These are not translated, so that a user can find their language whichever one is active.
const LANGUAGE_NAMES = { tr: "Türkçe", en: "English" };
const THEME_ICONS = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline",
} as const;

export function PreferencesCard() {
  const { t } = useTranslation();
  const { language, theme, areBalancesHidden } = usePreferences();
  const [openSheet, setOpenSheet] = useState<"language" | "theme">();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t("profile.language")}
          subtitle={`${LANGUAGE_NAMES[language]} · ${t("profile.languageHint")}`}
          onPress={() => setOpenSheet("language")}
        />
        <ListRow
          icon="contrast-outline"
          title={t("profile.theme")}
          subtitle={t(`profile.themes.${theme}`)}
          onPress={() => setOpenSheet("theme")}
        />
        <SwitchRow
          icon="eye-off-outline"
          title={t("profile.hideBalances")}
          isOn={areBalancesHidden}
          onChange={(isOn) => usePreferences.setState({ areBalancesHidden: isOn })}
        />
      </ListCard>
      <OptionSheet
        title={t("profile.language")}
        isOpen={openSheet === "language"}
        onClose={closeSheet}
        options={(["tr", "en"] as const).map((value) => ({ value, title: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={chooseLanguage}
      />
      <OptionSheet
        title={t("profile.theme")}
        isOpen={openSheet === "theme"}
        onClose={closeSheet}
        options={(["system", "light", "dark"] as const).map((value) => ({
          value,
          icon: THEME_ICONS[value],
          title: t(`profile.themes.${value}`),
        }))}
        value={theme}
        onChange={(value) => usePreferences.setState({ theme: value })}
      />
    </>
  );
}
