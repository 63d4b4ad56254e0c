import { Platform, TextInput, type TextInputProps, View } from "react-native";

import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";
import { keepDigits } from "@/utils/text";

import { Text } from "./Text";
import { useNativeInputProps } from "./useNativeInputProps";

interface CodeInputProps extends Pick<
  TextInputProps,
  "autoComplete" | "textContentType" | "secureTextEntry"
> {
  label: string;
  length: number;
  value: string;
  onChangeText: (digits: string) => void;
  hasError?: boolean;
}

/**
 * Draws one box per digit over a single TextInput, which receives autofill and paste in one event.
 */
export function CodeInput({
  label,
  length,
  value,
  onChangeText,
  hasError,
  ...props
}: CodeInputProps) {
  const styles = useStyles();
  const nativeInputProps = useNativeInputProps();
  return (
    <View style={styles.row}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index === value.length && styles.activeBox,
            hasError && styles.invalidBox,
          ]}
        >
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {props.secureTextEntry && value[index] ? "●" : value[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label={label}
        {...nativeInputProps}
        autoFocus
        // Android offers Paste only when the caret is enabled, so there it is made transparent
        // instead.
        caretHidden={Platform.OS !== "android"}
        cursorColor="transparent"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChangeText(readCode(text, value, length))}
        style={styles.input}
        {...props}
      />
    </View>
  );
}

/**
 * Extracts the code from `text`. Pasted text replaces `previous`, and may be a whole SMS that ends
 * with the code.
 */
function readCode(text: string, previous: string, length: number): string {
  const isAppended = text.startsWith(previous) && text.length >= previous.length + length;
  const inserted = isAppended ? text.slice(previous.length) : text;
  const code = inserted.match(new RegExp(`\\b[0-9]{${length}}\\b`, "g"))?.at(-1);
  return code ?? keepDigits(inserted).slice(0, length);
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", justifyContent: "center", gap: space.sm },
  box: {
    flex: 1,
    maxWidth: 64,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
