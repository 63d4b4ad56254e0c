import type { DialerAdapter } from "@/lib/device/dialer";
import { showToast } from "@/lib/toast";

export const dialer: DialerAdapter = {
  dialNumber: async (phone) => showToast(`A phone calls ${phone} here.`, "info"),
};
