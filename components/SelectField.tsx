import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "./Icon";
import { type Option, OptionSheet } from "./OptionSheet";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { FieldFrame, useFieldStyles } from "./TextField";
import { Touchable } from "./Touchable";

interface SelectFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

export function SelectField<Value extends string | number>({
  label,
  error,
  hint,
  ...props
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selected = props.options.find((option) => option.value === props.value);
  const text = selected?.title ?? t("common.select");
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Stack fill>
          <Text color={selected ? "text" : "textMuted"}>{text}</Text>
        </Stack>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </FieldFrame>
  );
}
