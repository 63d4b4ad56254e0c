import type { ImagePickerAdapter } from "@/lib/device/imagePicker";

export const imagePicker: ImagePickerAdapter = {};
