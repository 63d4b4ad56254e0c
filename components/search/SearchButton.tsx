import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFieldStyles } from "@/components/TextField";
import { Touchable } from "@/components/Touchable";
import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

/** Looks like the search field that it opens. */
export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t("search.field")}
      onPress={() => navigation.navigate("Search")}
      style={[styles.box, { gap: space.sm, backgroundColor: colors.surface }]}
    >
      <Icon name="search-outline" color="textMuted" />
      <Stack fill>
        <Text color="textMuted">{t("search.field")}</Text>
      </Stack>
    </Touchable>
  );
}
