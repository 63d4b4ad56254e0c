import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Overline } from "@/components/Overline";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ActionList } from "@/components/search/ActionList";
import { type ActionId, ACTIONS, getActionTile } from "@/lib/menu/actions";
import { openDestination } from "@/lib/navigation";
import type { Tone } from "@/styles/theme";
import { space } from "@/styles/tokens";

/** The width of the longest one-word label, "Finansmanlarım". */
const MIN_COLUMN_WIDTH = 100;
const MIN_COLUMN_COUNT = 3;

interface MenuSectionProps {
  title: string;
  tone: Tone;
  actionIds: ActionId[];
}

/** Shows a titled grid of links, or a list on a narrow screen, with large text or for one link. */
export function MenuSection({ title, tone, actionIds }: MenuSectionProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * space.screen;
  const minColumnWidth = MIN_COLUMN_WIDTH * fontScale;
  const columnCount = Math.floor(gridWidth / minColumnWidth);
  if (columnCount < MIN_COLUMN_COUNT || actionIds.length === 1) {
    return <ActionList title={title} tone={tone} actionIds={actionIds} />;
  }
  return (
    <Stack gap="sm">
      <Overline role="heading">{title}</Overline>
      <Card flush>
        <View style={styles.grid}>
          {actionIds.map((id) => (
            <Touchable
              key={id}
              aria-label={t(ACTIONS[id].label)}
              onPress={() => openDestination(ACTIONS[id].destination)}
              style={[styles.entry, { width: `${Math.floor(100 / columnCount)}%` }]}
            >
              <IconTile {...getActionTile(id, tone)} />
              <Text variant="caption" align="center" style={{ maxWidth: minColumnWidth }}>
                {t(ACTIONS[id].label)}
              </Text>
            </Touchable>
          ))}
        </View>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingVertical: space.sm },
  entry: { alignItems: "center", gap: 6, paddingHorizontal: 2, paddingVertical: space.sm },
});
