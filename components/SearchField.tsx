import { TextInput, View } from "react-native";

import { useTheme } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { Icon } from "./Icon";
import { MAX_INPUT_FONT_SCALE, useFieldStyles } from "./TextField";
import { useNativeInputProps } from "./useNativeInputProps";

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const nativeInputProps = useNativeInputProps();
  return (
    <View style={[styles.box, { gap: space.sm, backgroundColor: colors.surface }]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        {...nativeInputProps}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.input}
        {...props}
      />
    </View>
  );
}
