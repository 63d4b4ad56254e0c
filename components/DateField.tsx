import { useState } from "react";
import { Keyboard } from "react-native";

import { useFormat } from "@/lib/i18n/useFormat";
import { useDevice } from "@/lib/services";

import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { FieldFrame, useFieldStyles } from "./TextField";
import { Touchable } from "./Touchable";

/** All dates are `YYYY-MM-DD` strings. */
interface DateFieldProps {
  label: string;
  /** Must not be empty, because the iOS picker emits no change for its initially selected date. */
  value: string;
  onChange: (day: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  error?: string;
  hint?: string;
}

export function DateField({ label, value, error, hint, ...props }: DateFieldProps) {
  const { formatDate } = useFormat();
  const styles = useFieldStyles();
  const { Calendar } = useDevice().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const text = formatDate(value, "longDate");

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={toggleCalendar}
        style={[styles.box, isOpen && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Stack fill>
          <Text>{text}</Text>
        </Stack>
        <Icon name="calendar-outline" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Calendar label={label} value={value} onClose={() => setIsOpen(false)} {...props} />
      )}
    </FieldFrame>
  );
}
