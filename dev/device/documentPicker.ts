import type { DocumentPickerAdapter } from "@/lib/device/documentPicker";

export const documentPicker: DocumentPickerAdapter = {};
