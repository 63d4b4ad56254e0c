import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { recordUserInput } from "@/lib/session/activity";
import { opacity, size } from "@/styles/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It sets the button role, a 44-point target and the pressed style. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        recordUserInput();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
