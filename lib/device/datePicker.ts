export type DatePickerAdapter = object;

export const datePicker: DatePickerAdapter = {};
