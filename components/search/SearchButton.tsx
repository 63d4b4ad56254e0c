import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFieldStyles } from "@/components/TextField";
import { Touchable } from "@/components/Touchable";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

/** Opens the search screen. The button is styled as a search field. */
export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const label = t(useCompactLayout() ? "search.title" : "search.field");
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("Search")}
      style={[styles.box, { gap: space.sm, backgroundColor: colors.surface }]}
    >
      <Icon name="search-outline" color="textMuted" />
      <Stack fill>
        <Text color="textMuted">{label}</Text>
      </Stack>
    </Touchable>
  );
}
