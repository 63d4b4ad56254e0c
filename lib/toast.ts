import { create } from "zustand";

export interface Toast {
  message: string;
  tone: "positive" | "negative" | "info";
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast["tone"] = "positive"): void {
  useToastStore.setState({ toast: { message, tone } });
}
