import type { DatePickerAdapter } from "@/lib/device/datePicker";

export const datePicker: DatePickerAdapter = {};
