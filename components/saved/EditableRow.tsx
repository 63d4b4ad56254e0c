import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { space } from "@/styles/tokens";

interface EditableRowProps extends PropsWithChildren {
  name: string;
  onEdit: () => void;
}

/** A `ListRow` with a button beside it that opens the item's `EditItemSheet`. */
export function EditableRow({ name, onEdit, children }: EditableRowProps) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.row}>
      <Stack fill>{children}</Stack>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t("saved.editItem", { name })}
        onPress={onEdit}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
});
