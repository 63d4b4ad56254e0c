import { Switch, View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { useTheme } from "@/styles/theme";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, disabled, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <View>
          <Switch
            aria-label={props.title}
            value={isOn}
            disabled={Boolean(disabled)}
            onValueChange={(value) => {
              playSelectionHaptic();
              onChange(value);
            }}
            trackColor={{ true: colors.primary, false: colors.textMuted }}
            thumbColor={colors.onBrand}
          />
        </View>
      }
    />
  );
}
