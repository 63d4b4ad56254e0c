import * as Linking from "expo-linking";

export interface DialerAdapter {
  /** Opens the dialer with `phone`. Rejects on a device that cannot call. */
  dialNumber(phone: string): Promise<unknown>;
}

export const dialer: DialerAdapter = {
  dialNumber: (phone) => Linking.openURL(`tel:${phone.replaceAll(" ", "")}`),
};
