import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { createStyles } from "@/styles/theme";
import { radius, size, space, typography } from "@/styles/tokens";

import { Text } from "./Text";
import { useAutoFocus } from "./useAutoFocus";
import { useNativeInputProps } from "./useNativeInputProps";

/** Inputs cannot wrap, so their font scale limit is lower than that of other text. */
export const MAX_INPUT_FONT_SCALE = 1.6;

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, error, hint, isOptional, children }: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <View style={useFieldStyles().field}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="caption" color="textMuted">{` (${t("common.optional")})`}</Text>
        )}
      </Text>
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          role={error ? "alert" : undefined}
          color={error ? "negative" : "textMuted"}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends TextInputProps, Omit<FieldFrameProps, "children"> {
  ref?: Ref<TextInput>;
  /** `large` is for amounts. */
  textSize?: "large";
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  textSize,
  leading,
  trailing,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...props
}: TextFieldProps) {
  const styles = useFieldStyles();
  const nativeInputProps = useNativeInputProps();
  const focusProps = useAutoFocus(autoFocus, ref);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isOptional={isOptional}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          {...nativeInputProps}
          {...focusProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, textSize && styles[textSize]]}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  large: { fontFamily: typography.figure.fontFamily, fontSize: typography.figure.fontSize },
}));
