import { Pressable, StyleSheet, Switch, View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { recordUserInput } from "@/lib/session/activity";
import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/**
 * A row with a switch. Pressing the label also toggles the switch, because the platform's switch is
 * smaller than the minimum touch target.
 */
export function SwitchRow({ isOn, onChange, disabled, ...props }: SwitchRowProps) {
  const { colors } = useTheme();

  function changeValue(value: boolean) {
    recordUserInput();
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && changeValue(!isOn)}
        style={styles.label}
      >
        <ListRow {...props} />
      </Pressable>
      <View>
        <Switch
          aria-label={props.title}
          value={isOn}
          disabled={Boolean(disabled)}
          onValueChange={changeValue}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
          thumbColor={colors.onBrand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.lg },
  label: { flex: 1 },
});
