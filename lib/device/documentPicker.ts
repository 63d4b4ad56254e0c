export type DocumentPickerAdapter = object;

export const documentPicker: DocumentPickerAdapter = {};
