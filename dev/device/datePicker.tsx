import { TextField } from "@/components/TextField";
import type { CalendarProps, DatePickerAdapter } from "@/lib/device/datePicker";

/** A text field labelled `YYYY-MM-DD`, which accepts a day within the limits. */
function Calendar({ value, minimumDate, maximumDate, onChange, onClose }: CalendarProps) {
  function selectDay(day: string) {
    const isDay = /^\d{4}-\d{2}-\d{2}$/.test(day) && !Number.isNaN(Date.parse(day));
    if (isDay && day >= (minimumDate ?? day) && day <= (maximumDate ?? day)) {
      onChange(day);
      onClose();
    }
  }
  return <TextField label="YYYY-MM-DD" placeholder={value} autoFocus onChangeText={selectDay} />;
}

export const datePicker: DatePickerAdapter = { Calendar };
