import type { DocumentPickerAdapter } from "@/lib/device/documentPicker";

export const documentPicker: DocumentPickerAdapter = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, content: file, discard: () => undefined } : null);
      };
      input.click();
    }),
};
