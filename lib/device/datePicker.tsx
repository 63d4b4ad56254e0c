import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { type ComponentType, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { usePreferences } from "@/lib/preferences";
import { useTheme } from "@/styles/theme";

/** Dates are `YYYY-MM-DD` days, so the phone's time zone cannot shift them. */
export interface CalendarProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

export interface DatePickerAdapter {
  /** Open while it is mounted: inline on iOS, and as a dialog on Android. */
  Calendar: ComponentType<CalendarProps>;
}

function buildPickerOptions({ value, minimumDate, maximumDate, onChange }: CalendarProps) {
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_: unknown, date: Date) =>
      onChange(formatISO(date, { representation: "date" })),
  };
}

function InlineCalendar(props: CalendarProps) {
  const { scheme, colors } = useTheme();
  const language = usePreferences((state) => state.language);
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={props.label}
      locale={language}
      themeVariant={scheme}
      accentColor={colors.primary}
      {...buildPickerOptions(props)}
    />
  );
}

function DialogCalendar(props: CalendarProps) {
  // Opened once: opening it again on a later render would discard the user's selection.
  const openDialog = useEffectEvent(() => {
    const onChange = (day: string) => {
      props.onClose();
      props.onChange(day);
    };
    DateTimePickerAndroid.open({
      mode: "date",
      onDismiss: props.onClose,
      ...buildPickerOptions({ ...props, onChange }),
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

export const datePicker: DatePickerAdapter = {
  Calendar: Platform.OS === "android" ? DialogCalendar : InlineCalendar,
};
