import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getServerTime } from "@/lib/api/serverClock";
import { useFormat } from "@/lib/i18n/useFormat";
import { useDevice } from "@/lib/services";
import { getIstanbulDay } from "@/utils/dates";

import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { FieldFrame, useFieldStyles } from "./TextField";
import { Touchable } from "./Touchable";

/** Dates are `YYYY-MM-DD` days. */
interface DateFieldProps {
  label: string;
  value: string | undefined;
  onChange: (day: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
}

export function DateField({ label, value, error, hint, isOptional, ...props }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useFieldStyles();
  const { Calendar } = useDevice().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value, "longDate") : t("common.select");

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isOptional={isOptional}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={toggleCalendar}
        style={[styles.box, isOpen && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Stack fill>
          <Text color={value ? "text" : "textMuted"}>{text}</Text>
        </Stack>
        <Icon name="calendar-outline" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Calendar
          label={label}
          value={value || getInitialDay(props.minimumDate, props.maximumDate)}
          onClose={() => setIsOpen(false)}
          {...props}
        />
      )}
    </FieldFrame>
  );
}

/** Today, or the allowed day nearest to it. */
function getInitialDay(minimumDate?: string, maximumDate?: string): string {
  const today = getIstanbulDay(getServerTime());
  if (minimumDate && today < minimumDate) return minimumDate;
  return maximumDate && today > maximumDate ? maximumDate : today;
}
