export type ImagePickerAdapter = object;

export const imagePicker: ImagePickerAdapter = {};
