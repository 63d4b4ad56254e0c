import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { type ComponentType, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";

import { i18n } from "@/lib/i18n";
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
  /** A calendar that is visible while mounted: inline on iOS, and as a dialog on Android. */
  Calendar: ComponentType<CalendarProps>;
}

/** Without a minimum, Android's dialog moves any earlier day to 1 January 1970. */
const DEFAULT_MINIMUM_DATE = "1900-01-01";
const MONDAY = 1;
/** iOS's month grid is 330 points wide in any parent, so a narrower card clips it. */
const MIN_GRID_WINDOW_WIDTH = 372;

function buildPickerOptions({
  value,
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate,
  onChange,
}: CalendarProps) {
  return {
    value: parseISO(value),
    minimumDate: parseISO(minimumDate),
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_: unknown, date: Date) =>
      onChange(formatISO(date, { representation: "date" })),
  };
}

function InlineCalendar(props: CalendarProps) {
  const { scheme, colors } = useTheme();
  const language = usePreferences((state) => state.language);
  const { width } = useWindowDimensions();
  return (
    <DateTimePicker
      mode="date"
      display={width < MIN_GRID_WINDOW_WIDTH ? "spinner" : "inline"}
      style={styles.calendar}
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
      firstDayOfWeek: MONDAY,
      // The default button labels would use the phone's language instead of the app's.
      positiveButton: { label: i18n.t("common.done") },
      negativeButton: { label: i18n.t("common.cancel") },
      onDismiss: props.onClose,
      onError: props.onClose,
      ...buildPickerOptions({ ...props, onChange }),
    });
  });
  useEffect(() => {
    openDialog();
    // `dismiss` rejects if the activity was destroyed, which has already closed the dialog.
    return () => void DateTimePickerAndroid.dismiss("date").catch(() => undefined);
  }, []);
  return null;
}

export const datePicker: DatePickerAdapter = {
  Calendar: Platform.OS === "android" ? DialogCalendar : InlineCalendar,
};

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
