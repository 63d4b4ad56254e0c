import { StyleSheet } from "react-native";

import type { ColorName } from "@/styles/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_SIZE = 24;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color = "primary", ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
